import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Person} from '../../components/Person';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {WithClient} from '../../components/WithClient';
import type {ScreenProps} from '../../navigation/routes';
import {useClientFacts} from '../clients/useClientFacts';
import {KINDS} from './kinds';

export function NewAssessmentScreen({navigation, route}: ScreenProps<'NewAssessment'>): ReactNode {
  const {t} = useTranslation('assessments');
  const factsOf = useClientFacts();
  const {clientId} = route.params;
  return (
    <WithClient clientId={clientId}>
      {({client}) => (
        <Screen title={t('new')}>
          <Card>
            <Person name={client.name} detail={factsOf(client)} />
          </Card>
          <Card>
            <Rows>
              {Object.entries(KINDS).map(([name, kind]) => (
                <Row
                  key={name}
                  icon={kind.icon}
                  title={t(`kinds.${name}.title`)}
                  detail={t(`kinds.${name}.detail`)}
                  onPress={() => navigation.replace(kind.route, {clientId})}
                />
              ))}
            </Rows>
          </Card>
        </Screen>
      )}
    </WithClient>
  );
}
