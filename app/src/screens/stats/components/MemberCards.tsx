import type {Stats} from '@plumbline/core';
import {dropWhile, sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../../components/Row';
import {useFormat, type Format} from '../../../hooks/useFormat';
import {Bars, type Bar} from './Bars';
import {ChartCard} from './ChartCard';
import {Donut} from './Donut';
import {PeriodBars} from './PeriodBars';

const SEX_COLOURS = {M: 'accent', F: 'second', other: 'mildFill'} as const;

function countBar(format: Format, value: number): Pick<Bar, 'words' | 'parts'> {
  return {words: format.number(value), parts: [{value}]};
}

export function RegistrationsCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const {period, newRegistrations} = stats.current;
  return (
    <ChartCard
      name="registrations"
      isEmpty={newRegistrations === 0}
      total={format.number(newRegistrations)}>
      <PeriodBars
        title={t('cards.registrations.title')}
        period={period}
        items={stats.registrationsByDay}
        barOf={days =>
          countBar(
            format,
            sumBy(days, ({count}) => count),
          )
        }
      />
    </ChartCard>
  );
}

export function RenewalCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const {renewed, ended} = stats.current.reRegistration;
  return (
    <ChartCard name="renewal" isEmpty={ended === 0}>
      <Donut
        slices={[
          {label: t('cards.renewal.renewed'), count: renewed, colour: 'accent'},
          {label: t('cards.renewal.notRenewed'), count: ended - renewed, colour: 'figure'},
        ]}
      />
    </ChartCard>
  );
}

export function ActiveByYearCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const years = dropWhile(stats.activeByYear, ({count}) => count === 0);
  return (
    <ChartCard name="activeByYear" isEmpty={years.length === 0}>
      <Bars
        title={t('cards.activeByYear.title')}
        bars={years.map(({year, count}) => ({
          label: String(year),
          name: t('year', {year}),
          ...countBar(format, count),
        }))}
      />
    </ChartCard>
  );
}

export function AgeAndGenderCard({stats}: {stats: Stats}): ReactNode {
  const {t} = useTranslation('stats');
  const format = useFormat();
  const ageBars = stats.ages.map(({fromAge, count}, index): Bar => {
    const nextAge = stats.ages[index + 1]?.fromAge;
    const label = nextAge ? `${fromAge}–${nextAge - 1}` : `${fromAge}+`;
    return {label, name: t('aged', {ages: label}), ...countBar(format, count)};
  });
  return (
    <ChartCard name="ageAndGender" isEmpty={stats.current.activeMembers === 0}>
      <Donut
        slices={stats.genders.map(({sex, count}) => ({
          count,
          label: t(sex ? `common:sex.${sex}` : 'sexNotGiven'),
          colour: sex ? SEX_COLOURS[sex] : 'figure',
        }))}
      />
      <Divider />
      <Bars title={t('cards.ageAndGender.title')} bars={ageBars} />
    </ChartCard>
  );
}
