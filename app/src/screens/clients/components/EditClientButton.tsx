import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {useNavigate} from '../../../navigation/useNavigate';

export function EditClientButton({clientId}: {clientId: string}): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  return (
    <IconButton
      label={t('edit')}
      icon={Pencil}
      onPress={() => navigation.navigate('ClientForm', {clientId})}
    />
  );
}
