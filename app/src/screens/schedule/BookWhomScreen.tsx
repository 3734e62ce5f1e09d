import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {ClientFinder} from '../clients/components/ClientFinder';

export function BookWhomScreen({navigation, route}: ScreenProps<'BookWhom'>): ReactNode {
  const {t} = useTranslation('schedule');
  return (
    <Screen scrolls={false} title={t('whom')}>
      <ClientFinder
        onChoose={clientId => navigation.replace('BookingForm', {...route.params, clientId})}
        onNew={name => navigation.replace('ClientForm', {name, wantedFor: {booking: route.params}})}
      />
    </Screen>
  );
}
