import {orderBy} from 'es-toolkit';
import {daysBetween, type Day} from '../calendar';
import type {Injury} from '../records';

/** Days from onset to recovery, or to today while the injury is open. */
export function injuryDays({onset, recovered}: Injury, today: Day): number {
  return Math.max(0, daysBetween(onset, recovered ?? today));
}

/** Each list has the newest first. */
export function injuriesByState(injuries: Injury[]): Record<'open' | 'recovered', Injury[]> {
  const sorted = orderBy(injuries, ['onset'], ['desc']);
  return {
    open: sorted.filter(({recovered}) => recovered === null),
    recovered: sorted.filter(({recovered}) => recovered !== null),
  };
}
