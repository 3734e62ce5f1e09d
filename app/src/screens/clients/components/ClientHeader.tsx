import {injuriesByState, trainsClient, type Chart} from '@plumbline/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {ProgressRing} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/me';
import {useNavigate} from '../../../navigation/useNavigate';
import {injuryName} from '../../injuries/injuryName';
import {balanceOf, useBalanceWords} from '../../payments/useBalanceWords';
import {useClientFacts} from '../useClientFacts';
import {useStatusOf} from '../useStatusOf';
import {useTrainerName} from '../useTrainerName';
import {StatusChip} from './StatusChip';

/** The client at a glance. It opens their profile. */
export function ClientHeader({chart}: {chart: Chart}): ReactNode {
  const {t} = useTranslation('injuries');
  const navigation = useNavigate();
  const {client} = chart;
  const facts = useClientFacts()(client);
  const status = useStatusOf()(chart);
  const sessions = useBalanceWords()(chart);
  const balance = balanceOf(chart);
  const name = useTrainerName(client.trainerId);
  const trainer = !trainsClient(useMe().profile, client) && t('clients:trainedBy', {name});
  const {open} = injuriesByState(chart.injuries);
  const injuries =
    open[0] &&
    (open.length > 1
      ? t('openSeveral', {count: open.length})
      : t('openOne', {name: injuryName(open[0], t)}));
  return (
    <Pressable
      role="button"
      aria-label={[
        t('clients:profile.title'),
        facts,
        t(`clients:status.${status}`),
        trainer,
        injuries,
        sessions,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('ClientProfile', {clientId: client.id})}
      className="flex-row items-center gap-2.5 rounded-card bg-card py-3.5 pl-3.5 pr-1.5 active:opacity-80">
      <Avatar name={client.name} size={48} />
      <View className="flex-1 gap-1.5">
        <Text variant="strong">{facts}</Text>
        <View className="-mr-2 flex-row flex-wrap gap-1">
          <StatusChip status={status} />
          {trainer ? <Chip label={trainer} /> : null}
          {injuries ? <Chip tone="moderate" label={injuries} /> : null}
        </View>
      </View>
      <View className="flex-row items-center">
        {balance && (
          <ProgressRing
            size={56}
            share={balance.left / balance.outOf}
            text={balance.left < 0 ? `−${-balance.left}` : `${balance.left}/${balance.outOf}`}
            label={sessions}
          />
        )}
        <Icon shape={ChevronRight} colour="soft" size={18} />
      </View>
    </Pressable>
  );
}
