import {
  dayIn,
  foldText,
  searchTextOf,
  standingOf,
  type Attendance,
  type Chart,
  type Client,
  type Day,
} from '@plumbline/core';
import type {clients} from './tables';

// Folding can make a name many times longer, and an index entry has a size limit.
const SORT_NAME_LENGTH = 100;

type DerivedColumns = Omit<typeof clients.$inferSelect, keyof Client | 'suggestion' | 'revision'>;

/** What lists and statistics read from a client's row in place of their records. */
export function derivedColumnsOf(chart: Chart, timeZone: string): DerivedColumns {
  const daysMarked = (mark: Attendance): Day[] =>
    chart.bookings
      .filter(({attendance}) => attendance === mark)
      .map(({start}) => dayIn(start, timeZone))
      .sort();
  return {
    ...standingOf(chart, timeZone),
    derivedInZone: timeZone,
    assessmentCount: chart.assessments.length,
    searchText: searchTextOf(chart.client),
    sortName: [...foldText(chart.client.name)].slice(0, SORT_NAME_LENGTH).join('').trim(),
    bookedDays: daysMarked('booked'),
    attendedDays: daysMarked('attended'),
    noShowDays: daysMarked('no_show'),
    cancelledDays: daysMarked('cancelled'),
  };
}
