import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../navigation/routes';
import {ClientFinder} from '../clients/components/ClientFinder';

export function AssessWhomScreen({navigation}: ScreenProps<'AssessWhom'>): ReactNode {
  const {t} = useTranslation('assessments');
  return (
    <Screen title={t('chooseClient')} scrolls={false}>
      <ClientFinder
        onChoose={clientId => navigation.replace('NewAssessment', {clientId})}
        onNew={name => navigation.replace('ClientForm', {name, wantedFor: 'assessment'})}
      />
    </Screen>
  );
}
