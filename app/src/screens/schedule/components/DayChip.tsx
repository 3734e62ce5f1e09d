import type {Day} from '@plumbline/core';
import {range} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';

const MOST_DOTS = 3;

const LOOKS = {
  chosen: {ground: 'bg-accent', ink: 'onAccent'},
  today: {ground: 'bg-tint', ink: 'accent'},
  plain: {ground: '', ink: 'ink'},
} as const;

interface Props {
  day: Day;
  chosen: Day;
  today: Day;
  bookings: number;
  onChoose: (day: Day) => void;
}

/** A round day of the month, with a dot for each of its first few bookings. */
export function DayChip({day, chosen, today, bookings, onChoose}: Props): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const {ground, ink} = day === chosen ? LOOKS.chosen : LOOKS[day === today ? 'today' : 'plain'];
  return (
    <Pressable
      role="radio"
      aria-checked={day === chosen}
      aria-label={t('dayBookings', {day: format.day(day, 'long'), count: bookings})}
      onPress={() => onChoose(day)}
      className="min-w-[44px] items-center gap-1 active:opacity-60">
      <View className={`h-9 w-9 items-center justify-center rounded-full ${ground}`}>
        <Text variant="strong" colour={ink} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Text>
      </View>
      <View className="h-1 flex-row gap-0.5">
        {range(Math.min(bookings, MOST_DOTS)).map(dot => (
          <View key={dot} className="w-1 rounded-full bg-accent" />
        ))}
      </View>
    </Pressable>
  );
}
