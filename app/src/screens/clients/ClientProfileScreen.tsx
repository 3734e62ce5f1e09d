import type {Chart} from '@plumbline/core';
import {takeRightWhile} from 'es-toolkit';
import Cake from 'lucide-react-native/icons/cake';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Phone from 'lucide-react-native/icons/phone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Person} from '../../components/Person';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showProblem} from '../../components/toast';
import {WithClient} from '../../components/WithClient';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../navigation/routes';
import {PaperChartCard} from '../media/components/PaperChartCard';
import {ExportRow} from '../transfer/components/ExportRow';
import {EditClientButton} from './components/EditClientButton';
import {useClientFacts} from './useClientFacts';
import {useClientRemoval} from './useClientRemoval';

function ClientProfile({chart, onDeleted}: {chart: Chart; onDeleted: () => void}): ReactNode {
  const {t} = useTranslation('clients');
  const format = useFormat();
  const factsOf = useClientFacts();
  const {remove} = useClientRemoval();
  const {client} = chart;
  const {id: clientId, phone, guardianName, chartNotes} = client;
  const call = (number: string): Promise<unknown> =>
    Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
      showProblem(t('profile.cannotCall')),
    );

  return (
    <Screen title={t('profile.title')} action={<EditClientButton clientId={clientId} />}>
      <Card>
        <Person name={client.name} detail={factsOf(client)} />
      </Card>
      <Card>
        <Rows>
          {phone ? (
            <Row
              icon={Phone}
              title={phone}
              detail={t('transfer:fields.phone')}
              controls={
                <Button variant="link" label={t('profile.call')} onPress={() => call(phone)} />
              }
            />
          ) : null}
          <Row
            icon={Cake}
            title={format.day(client.birthDate, 'date')}
            detail={t('form.birthDate')}
          />
          {guardianName ? (
            <Row
              icon={UsersRound}
              title={guardianName}
              detail={t('transfer:fields.guardianName')}
            />
          ) : null}
          <Row
            icon={ShieldCheck}
            title={format.day(format.dayOf(client.consentAt), 'date')}
            detail={t('profile.consent')}
          />
        </Rows>
      </Card>
      <Card title={t('form.chartNotes')}>
        <Text selectable colour={chartNotes ? 'ink' : 'soft'}>
          {chartNotes || t('profile.noNotes')}
        </Text>
      </Card>
      <PaperChartCard chart={chart} />
      <Card>
        <Rows>
          <ExportRow
            subject={{clientId}}
            icon={FileArchive}
            title={t('profile.export')}
            detail={t('profile.exportDetail')}
            fileTitle={client.name}
          />
          <Row
            destructive
            icon={Trash}
            title={t('delete.action')}
            trailing={false}
            onPress={async () => (await remove(client)) && onDeleted()}
          />
        </Rows>
      </Card>
    </Screen>
  );
}

export function ClientProfileScreen({route, navigation}: ScreenProps<'ClientProfile'>): ReactNode {
  const {clientId} = route.params;

  function closeClientsScreens(): void {
    const theirs = takeRightWhile(
      navigation.getState().routes,
      ({params = {}}) => 'clientId' in params && params.clientId === clientId,
    );
    navigation.pop(theirs.length);
  }

  return (
    <WithClient clientId={clientId}>
      {bundle => <ClientProfile chart={bundle} onDeleted={closeClientsScreens} />}
    </WithClient>
  );
}
