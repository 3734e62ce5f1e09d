import {injuriesByState, trainsClient, type Bundle} from '@plumbline/core';
import Bandage from 'lucide-react-native/icons/bandage';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BodyMap} from '../../components/BodyMap';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {PagedRows} from '../../components/PagedRows';
import {EmptyState} from '../../components/States';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import {useNavigate} from '../../navigation/useNavigate';
import {ClientTab} from '../clients/components/ClientTab';
import {InjuryRow} from './components/InjuryRow';

const STATES = [
  {state: 'open', tone: 'moderate'},
  {state: 'recovered', tone: 'good'},
] as const;

export function InjuriesTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('injuries');
  const navigation = useNavigate();
  const editable = trainsClient(useMe().profile, bundle.client);
  const byState = injuriesByState(bundle.injuries);
  const groups = STATES.map(group => ({...group, injuries: byState[group.state]})).filter(
    ({injuries}) => injuries.length > 0,
  );
  const count = bundle.injuries.length;
  return (
    <ClientTab bundle={bundle}>
      {count > 0 && (
        <Card className="flex-row items-center justify-around">
          <BodyMap
            height={170}
            label={t('map')}
            marks={groups.flatMap(({injuries, tone}) =>
              injuries.map(injury => ({...injury, tone})),
            )}
          />
          <View className="shrink items-end gap-1.5">
            <View className="items-end">
              <Text variant="figure">{count}</Text>
              <Text variant="caption">{t('recorded', {count})}</Text>
            </View>
            {groups.map(({state, tone, injuries}) => (
              <Chip
                key={state}
                tone={tone}
                label={t(`counts.${state}`, {count: injuries.length})}
              />
            ))}
          </View>
        </Card>
      )}
      {editable && (
        <Button
          icon={Plus}
          label={t('new')}
          onPress={() => navigation.navigate('InjuryForm', {clientId: bundle.client.id})}
        />
      )}
      {count === 0 && (
        <EmptyState
          icon={Bandage}
          title={t('empty.title')}
          message={t(editable ? 'empty.message' : 'empty.readOnly')}
        />
      )}
      {groups.map(({state, injuries}) => (
        <Card key={state} title={t(`states.${state}`)}>
          <PagedRows
            items={injuries}
            renderRow={injury => <InjuryRow key={injury.id} injury={injury} editable={editable} />}
          />
        </Card>
      ))}
    </ClientTab>
  );
}
