import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ProgressRing} from '../../../components/Progress';
import {useToday} from '../../../hooks/me';
import {useVisits} from '../visits';

/** How many of today's bookings have been marked. */
export function TodayRing(): ReactNode {
  const {t} = useTranslation('schedule');
  const visits = useVisits(useToday());
  const total = visits.length;
  const done = visits.filter(({booking}) => booking.attendance !== 'booked').length;
  if (total === 0) return null;
  return (
    <ProgressRing
      share={done / total}
      text={`${done}/${total}`}
      label={t('today.done', {done, total})}
    />
  );
}
