import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Skeleton} from '../../../components/States';
import {useAwaitsFirstClients} from '../../../hooks/sync';
import {useNavigate} from '../../../navigation/useNavigate';

export function NoClients({title}: {title: string}): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  if (useAwaitsFirstClients()) return <Skeleton />;
  return (
    <EmptyState
      icon={Users}
      title={title}
      message={t('empty.message')}
      action={{label: t('empty.action'), onPress: () => navigation.navigate('ClientForm')}}
    />
  );
}
