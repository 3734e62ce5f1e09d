import {formatMoney, type Stats} from '@plumbline/core';
import {partition, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/States';
import {useSalesCurrency} from '../useHeadlineFigures';
import {ChartCard} from './ChartCard';
import {PeriodBars} from './PeriodBars';

export function SalesCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const currency = useSalesCurrency(stats.current);
  const [[total], others] = partition(stats.current.sales, sale => sale.currency === currency);
  return (
    <ChartCard name="sales" isEmpty={!total} total={total && formatMoney(total)}>
      <PeriodBars
        title={t('cards.sales.title')}
        period={stats.current.period}
        items={stats.salesByDay.filter(sale => sale.currency === currency)}
        barOf={days => {
          const amount = sumBy(days, day => day.amount);
          return {words: formatMoney({amount, currency}), parts: [{value: amount}]};
        }}
      />
      {others.length > 0 && (
        <Notice text={t('cards.sales.others', {amounts: others.map(formatMoney).join(' · ')})} />
      )}
    </ChartCard>
  );
}
