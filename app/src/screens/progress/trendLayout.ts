import {daysBetween, type Day, type Trend} from '@plumbline/core';
import {uniq} from 'es-toolkit';

export const PLOT = {left: 40, top: 8, bottom: 132, height: 158};

interface TrendLayout {
  xOf: (day: Day) => number;
  yOf: (value: number) => number;
  /** The days and values to label, none crowding another. */
  days: Day[];
  values: number[];
  /** Whether the visits lie far enough apart for each to have a dot. */
  roomy: boolean;
}

/** Keeps each item that stands clear of those kept before it. */
function spacedOut<T>(items: T[], placeOf: (item: T) => number, gap: number): T[] {
  const kept: T[] = [];
  for (const item of items) {
    if (kept.every(other => Math.abs(placeOf(other) - placeOf(item)) >= gap)) kept.push(item);
  }
  return kept;
}

/** Days are placed by the calendar, so that a slope is a true rate of change. */
export function trendLayout({lines, band, focus}: Trend, lastX: number): TrendLayout {
  const points = lines.flatMap(line => line.points);
  const days = uniq(points.map(({assessment}) => assessment.date)).sort();
  const [firstDay = focus.first.assessment.date] = days;
  const lastDay = days.at(-1) ?? firstDay;
  const firstX = PLOT.left + 24;
  const length = daysBetween(firstDay, lastDay);
  const xOf = (day: Day): number =>
    firstX + (lastX - firstX) * (length === 0 ? 0.5 : daysBetween(firstDay, day) / length);

  const limits = [band?.from, band?.to].filter(limit => limit != null);
  const values = [...limits, ...points.map(({value}) => value)];
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = (most - least) * 0.12 || 1;
  const yOf = (value: number): number =>
    PLOT.bottom -
    ((PLOT.bottom - PLOT.top) * (value - least + margin)) / (most - least + 2 * margin);

  return {
    xOf,
    yOf,
    days: spacedOut([lastDay, ...days], xOf, 88),
    values: spacedOut([...limits, least, most], yOf, 16),
    roomy: spacedOut(days, xOf, 8).length > days.length * 0.75,
  };
}
