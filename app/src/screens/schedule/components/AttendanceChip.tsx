import type {Booking} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {ATTENDANCE_TONES} from '../visits';

export function AttendanceChip({booking: {attendance}}: {booking: Booking}): ReactNode {
  const {t} = useTranslation('schedule');
  return <Chip label={t(`attendance.${attendance}`)} tone={ATTENDANCE_TONES[attendance]} />;
}
