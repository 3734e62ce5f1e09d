import {attendanceTally, type Booking} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {ProgressBar} from '../../../components/Progress';
import {Text} from '../../../components/Text';
import {ATTENDANCE_TONES} from '../visits';

const COUNTED = ['attended', 'no_show', 'cancelled'] as const;

export function AttendanceSummary({bookings}: {bookings: Booking[]}): ReactNode {
  const {t} = useTranslation('schedule');
  const {percent, ...counts} = attendanceTally(bookings);
  if (percent === null) return null;
  return (
    <Card
      title={t('tab.rate')}
      action={<Text variant="figure">{t('tab.percent', {percent: Math.round(percent)})}</Text>}>
      <ProgressBar share={percent / 100} label={t('tab.rate')} />
      <View className="flex-row flex-wrap gap-1.5">
        {COUNTED.filter(mark => counts[mark] > 0).map(mark => (
          <Chip
            key={mark}
            tone={ATTENDANCE_TONES[mark]}
            label={t(`tab.counts.${mark}`, {count: counts[mark]})}
          />
        ))}
      </View>
    </Card>
  );
}
