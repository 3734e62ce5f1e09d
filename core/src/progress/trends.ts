import {groupBy, keyBy, maxBy, orderBy} from 'es-toolkit';
import {dynamicCheckOf} from '../dynamic/rules';
import {GRADES, type Bundle, type Side} from '../records';
import {romLimits} from '../rom/grading';
import {parseRomKey} from '../rom/movements';
import {datedMeasurements, type DatedMeasurement} from './history';

export interface TrendLine {
  side: Side;
  /** One for each day, oldest first. */
  points: DatedMeasurement[];
  first: DatedMeasurement;
  latest: DatedMeasurement;
}

/** A null end is open. */
export interface NormalBand {
  from: number | null;
  to: number | null;
}

/** One measurement through all of a client's visits. */
export interface Trend {
  measure: string;
  lines: TrendLine[];
  /** The side being worked on: the one that has been furthest from normal, or has moved most. */
  focus: TrendLine;
  /** As it stood at the latest visit. */
  band: NormalBand | null;
}

function bandOf({assessment, key, normLow, normHigh}: DatedMeasurement): NormalBand | null {
  if (normLow === null && normHigh === null) return null;
  // A range of motion is quoted from 0, but only its last part counts as normal.
  const movement = assessment.type === 'rom' ? parseRomKey(key)?.movement : undefined;
  return {from: (movement && romLimits(movement)?.mild) ?? normLow, to: normHigh};
}

/** How many grades under normal the line has been at its worst. */
function shortfallOf({points}: TrendLine): number {
  const worst = Math.min(...points.map(({grade}) => GRADES.indexOf(grade ?? 'normal')));
  return Math.max(0, GRADES.indexOf('normal') - worst);
}

function lineOf(sameSide: DatedMeasurement[]): TrendLine[] {
  const points = Object.values(keyBy(sameSide, ({assessment}) => assessment.date));
  const [first] = points;
  const latest = points.at(-1);
  return first && latest ? [{side: first.side, points, first, latest}] : [];
}

function trendOf(sameMeasure: DatedMeasurement[]): Trend[] {
  const lines = orderBy(
    Object.values(groupBy(sameMeasure, ({side}) => side)).flatMap(lineOf),
    ['side'],
    ['asc'],
  );
  const shortfall = Math.max(...lines.map(shortfallOf));
  const focus = maxBy(
    lines.filter(line => shortfallOf(line) === shortfall),
    ({first, latest}) => Math.abs(latest.value - first.value),
  );
  return focus ? [{measure: focus.first.measure, lines, focus, band: bandOf(focus.latest)}] : [];
}

/** The most telling first: measured again, furthest from normal, measured last, measured most. */
export function measurementTrends(bundle: Bundle): Trend[] {
  const figures = datedMeasurements(bundle, bundle.assessments).filter(
    ({key}) => !dynamicCheckOf(key),
  );
  return orderBy(
    Object.values(groupBy(figures, ({measure}) => measure)).flatMap(trendOf),
    [
      ({focus}) => Math.min(focus.points.length, 2),
      ({focus}) => shortfallOf(focus),
      ({focus}) => focus.latest.assessment.date,
      ({focus}) => focus.points.length,
    ],
    ['desc'],
  );
}
