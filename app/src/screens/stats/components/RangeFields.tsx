import {checkInput, statsQuerySchema, type Period} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DateField} from '../../../components/DateField';
import type {PeriodProps} from './PeriodStepper';

const ENDS = ['from', 'to'] as const;

/** A custom period. The figures follow as soon as both dates make one. */
export function RangeFields({period, onChange}: PeriodProps): ReactNode {
  const {t} = useTranslation('stats');
  const [typed = period, setUnfinished] = useState<Period>();
  const {problems = {}} = checkInput(statsQuerySchema, typed);
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {ENDS.map(end => (
        <DateField
          key={end}
          className="min-w-[190px] flex-1"
          label={t(`period.${end}`)}
          value={typed[end]}
          error={problems[end] && t([`problems.${problems[end]}`, 'common:problems.required'])}
          onChange={day => {
            const next = {...typed, [end]: day};
            const isPeriod = !checkInput(statsQuerySchema, next).problems;
            setUnfinished(isPeriod ? undefined : next);
            if (isPeriod) onChange(next);
          }}
        />
      ))}
    </View>
  );
}
