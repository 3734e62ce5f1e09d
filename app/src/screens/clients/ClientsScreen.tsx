import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {useNavigate} from '../../navigation/useNavigate';
import {FetchProgress} from '../sync/components/FetchProgress';
import {ClientFinder} from './components/ClientFinder';

export function ClientsScreen(): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  return (
    <Screen
      root
      scrolls={false}
      title={t('common:tabs.clients')}
      action={
        <>
          <IconButton
            label={t('deleted.title')}
            icon={ArchiveRestore}
            onPress={() => navigation.navigate('RecentlyDeleted')}
          />
          <IconButton
            variant="primary"
            label={t('new')}
            icon={UserPlus}
            onPress={() => navigation.navigate('ClientForm')}
          />
        </>
      }>
      <FetchProgress />
      <ClientFinder
        onChoose={clientId => navigation.navigate('ClientDetail', {clientId})}
        onNew={name => navigation.navigate('ClientForm', {name})}
      />
    </Screen>
  );
}
