import type {Day} from '@plumbline/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';

/** Arrows either side of a period's name. */
export function Pager({
  unit,
  onStep,
  children,
}: PropsWithChildren<{unit: 'week' | 'month'; onStep: (by: number) => void}>): ReactNode {
  const {t} = useTranslation('schedule');
  return (
    <View className="shrink flex-row items-center justify-between">
      <IconButton
        variant="link"
        label={t(`previous.${unit}`)}
        icon={ChevronLeft}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        variant="link"
        label={t(`next.${unit}`)}
        icon={ChevronRight}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** Seven columns, each under its weekday's name. */
export function WeekColumns({
  week,
  renderDay,
}: {
  week: Day[];
  renderDay?: (day: Day) => ReactNode;
}): ReactNode {
  const format = useFormat();
  return (
    <View className="flex-row">
      {week.map(day => (
        <View key={day} className="flex-1 items-center gap-1">
          <Text aria-hidden variant="tiny">
            {format.day(day, 'weekday')}
          </Text>
          {renderDay?.(day)}
        </View>
      ))}
    </View>
  );
}
