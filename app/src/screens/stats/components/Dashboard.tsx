import type {Stats} from '@plumbline/core';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {memo, useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Columns} from '../../../components/Columns';
import {EmptyState, Skeleton} from '../../../components/States';
import {useNavigate} from '../../../navigation/useNavigate';
import {AttendanceCard} from './AttendanceCard';
import {HeadlineTiles} from './HeadlineTiles';
import {InjurySitesCard, RecoveryCard} from './InjuryCards';
import {ActiveByYearCard, AgeAndGenderCard, RegistrationsCard, RenewalCard} from './MemberCards';
import {Outgoing} from './Outgoing';
import {SalesCard} from './SalesCard';

const Charts = memo(function Charts({stats}: {stats: Stats}): ReactNode {
  return (
    <Columns most={3}>
      <RegistrationsCard stats={stats} />
      <InjurySitesCard stats={stats} />
      <AgeAndGenderCard stats={stats} />
      <AttendanceCard stats={stats} />
      <RecoveryCard stats={stats} />
      <RenewalCard stats={stats} />
      <SalesCard stats={stats} />
      <ActiveByYearCard stats={stats} />
    </Columns>
  );
});

function hasNothingToShow(stats: Stats): boolean {
  return (
    stats.activeByYear.every(({count}) => count === 0) &&
    [stats.attendanceByDay, stats.injurySites, stats.recoveryBySite].every(({length}) => !length)
  );
}

export function Dashboard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const navigation = useNavigate();
  // The figures appear first; the charts take longer to draw, and follow.
  const charted = useDeferredValue<Stats | null>(stats, null);
  if (hasNothingToShow(stats)) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{label: t('clients:new'), onPress: () => navigation.navigate('ClientForm')}}
      />
    );
  }
  return (
    <>
      <HeadlineTiles stats={stats} />
      <Outgoing when={charted !== stats}>
        {charted ? <Charts stats={charted} /> : <Skeleton />}
      </Outgoing>
    </>
  );
}
