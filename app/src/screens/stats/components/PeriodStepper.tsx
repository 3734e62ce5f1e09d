import {stepPeriod, type Period} from '@plumbline/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/me';
import {usePeriodWords} from '../usePeriodWords';

export interface PeriodProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodStepper({period, onChange}: PeriodProps): ReactNode {
  const {t} = useTranslation('stats');
  const periodWords = usePeriodWords();
  const next = stepPeriod(period, 1);
  return (
    <View className="flex-row items-center rounded-full bg-card">
      <IconButton
        label={t('period.earlier')}
        icon={ChevronLeft}
        onPress={() => onChange(stepPeriod(period, -1))}
      />
      <Text variant="strong" aria-live="polite">
        {periodWords(period)}
      </Text>
      <IconButton
        label={t('period.later')}
        icon={ChevronRight}
        disabled={next.from > useToday()}
        onPress={() => onChange(next)}
      />
    </View>
  );
}
