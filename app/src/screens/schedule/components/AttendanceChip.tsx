import type {Booking} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {useStatusTone} from '../../../themes/useStatusTone';
import {ATTENDANCE_TONES} from '../visits';

export function AttendanceChip({booking: {attendance}}: {booking: Booking}): ReactNode {
  const {t} = useTranslation('schedule');
  const tone = useStatusTone(ATTENDANCE_TONES[attendance]);
  return <Chip label={t(`attendance.${attendance}`)} tone={tone} />;
}
