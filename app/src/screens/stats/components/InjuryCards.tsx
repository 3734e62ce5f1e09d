import {meanRecoveryDays, type Region, type Stats} from '@plumbline/core';
import {orderBy, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {ChartCard} from './ChartCard';

interface Site {
  region: Region;
  injuries: number;
  value: number;
}

function SiteBars({sites, write}: {sites: Site[]; write: (value: number) => string}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const most = Math.max(1, ...sites.map(({value}) => value));
  return orderBy(sites, ['value'], ['desc']).map(({region, injuries, value}) => (
    <View key={region} className="flex-row items-center gap-2">
      <Text className="w-[46%]">
        {t(`regions.${region}`)} <Text variant="caption">({format.number(injuries)})</Text>
      </Text>
      <View aria-hidden className="flex-1">
        <ProgressBar share={value / most} label={t(`regions.${region}`)} />
      </View>
      <Text variant="label" className="min-w-[56px] text-right">
        {write(Math.round(value))}
      </Text>
    </View>
  ));
}

export function InjurySitesCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const total = sumBy(stats.injurySites, ({count}) => count);
  return (
    <ChartCard name="injurySites" isEmpty={total === 0} total={format.number(total)}>
      <SiteBars
        write={percent => t('percent', {percent})}
        sites={stats.injurySites.map(({region, count}) => ({
          region,
          injuries: count,
          value: (100 * count) / total,
        }))}
      />
    </ChartCard>
  );
}

export function RecoveryCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  return (
    <ChartCard name="recovery" isEmpty={stats.recoveryBySite.length === 0}>
      <SiteBars
        write={count => t('days', {count})}
        sites={stats.recoveryBySite.map(site => ({...site, value: meanRecoveryDays(site) ?? 0}))}
      />
    </ChartCard>
  );
}
