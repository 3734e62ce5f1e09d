import {dayIn, foldText, searchTextOf, standingOf, type Chart, type Client} from '@plumbline/core';
import {bookingCodeOf} from '../stats/bookingCodes';
import type {clients} from './tables';

// Folding can make a name many times longer, and an index entry has a size limit.
const SORT_NAME_LENGTH = 100;

type DerivedColumns = Omit<typeof clients.$inferSelect, keyof Client | 'suggestion' | 'revision'>;

/** What lists and statistics read from a client's row in place of their records. */
export function derivedColumnsOf(chart: Chart, timeZone: string): DerivedColumns {
  return {
    ...standingOf(chart, timeZone),
    derivedInZone: timeZone,
    assessmentCount: chart.assessments.length,
    searchText: searchTextOf(chart.client),
    sortName: [...foldText(chart.client.name)].slice(0, SORT_NAME_LENGTH).join('').trim(),
    bookingCodes: chart.bookings
      .map(({start, attendance}) => bookingCodeOf(dayIn(start, timeZone), attendance))
      .sort((a, b) => a - b),
  };
}
