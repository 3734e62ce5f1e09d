import {daysBetween, removalDueAt, type StaffMember} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Person} from '../../../components/Person';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';

function Count({label, value}: {label: string; value: number}): ReactNode {
  const format = useFormat();
  return (
    <View className="shrink grow flex-row items-center gap-2 rounded-control bg-well px-3 py-2">
      <Text variant="title">{format.number(value)}</Text>
      <Text variant="caption" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Who a trainer is and how busy, for the inside of a card. */
export function TrainerSummary({
  trainer,
  trailing,
}: {
  trainer: StaffMember;
  trailing?: ReactNode;
}): ReactNode {
  const {t} = useTranslation('admin');
  const format = useFormat();
  const today = useToday();
  const {lastActiveAt, deletionRequestedAt, clientCount, assessmentsThisMonth} = trainer;

  function lastActivity(): string {
    if (!lastActiveAt) return t('activity.never');
    const day = format.dayOf(lastActiveAt);
    const when = ['today', 'yesterday'][daysBetween(day, today)] ?? 'earlier';
    return t(`activity.${when}`, {day: format.day(day), time: format.time(lastActiveAt)});
  }

  return (
    <>
      <Person
        name={trainer.displayName}
        detail={`${t(`common:roles.${trainer.role}`)} · ${lastActivity()}`}
        trailing={trainer.active ? trailing : <Chip label={t('deactivated')} />}
      />
      <View className="flex-row gap-2">
        <Count value={clientCount} label={t('clients', {count: clientCount})} />
        <Count
          value={assessmentsThisMonth}
          label={t('assessmentsThisMonth', {count: assessmentsThisMonth})}
        />
      </View>
      {deletionRequestedAt && (
        <Notice
          tone="moderate"
          text={t(clientCount > 0 ? 'leavingWithClients' : 'leaving', {
            day: format.day(format.dayOf(removalDueAt(deletionRequestedAt))),
          })}
        />
      )}
    </>
  );
}
