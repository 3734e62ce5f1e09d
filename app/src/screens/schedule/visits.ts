import {
  addDays,
  instantAt,
  type Attendance,
  type Booking,
  type Chart,
  type Day,
} from '@plumbline/core';
import {sortBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useCharts} from '../../hooks/clients';
import {useFacility} from '../../hooks/me';
import type {Tone} from '../../themes/tones';

/** A booking with the client whose it is. */
export interface Visit {
  booking: Booking;
  chart: Chart;
}

export const ATTENDANCE_TONES = {
  booked: 'accent',
  attended: 'good',
  no_show: 'severe',
  cancelled: 'neutral',
} as const satisfies Record<Attendance, Tone>;

/** The visits that start within so many days from `first`, earliest first. A cancelled one frees its time. */
export function visitsFrom(charts: Chart[], first: Day, days: number, timeZone: string): Visit[] {
  const from = instantAt(first, '00:00', timeZone);
  const until = instantAt(addDays(first, days), '00:00', timeZone);
  const visits = charts.flatMap(chart =>
    chart.bookings
      .filter(({start, attendance}) => start >= from && start < until && attendance !== 'cancelled')
      .map(booking => ({booking, chart})),
  );
  return sortBy(visits, [({booking}) => booking.start]);
}

export function useVisits(first: Day, days = 1): Visit[] {
  const charts = useCharts();
  const {timeZone} = useFacility();
  return useMemo(() => visitsFrom(charts, first, days, timeZone), [charts, first, days, timeZone]);
}
