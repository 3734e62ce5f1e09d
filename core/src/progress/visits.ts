import {groupBy, keyBy, sortBy, uniq} from 'es-toolkit';
import {subjectOf} from '../analysis/ruleSet';
import type {Day} from '../calendar';
import {markedMediaOf, type MarkedMedia} from '../posture/picture';
import {
  bodyOf,
  type Assessment,
  type AssessmentType,
  type Bundle,
  type Chart,
  type SpecialTestResult,
} from '../records';
import {progressBetween, progressOfGain, type Progress} from './change';
import {datedMeasurements, oldestFirst, type DatedMeasurement} from './history';

/** Everything that was assessed on one day. */
export interface Visit {
  day: Day;
  types: AssessmentType[];
}

/** Newest first. */
export function visitsOf({assessments}: Chart): Visit[] {
  return Object.entries(groupBy(oldestFirst(assessments), ({date}) => date))
    .map(([day, done]) => ({day, types: uniq(done.map(({type}) => type))}))
    .reverse();
}

/** The latest two visits with a kind of assessment in common, or else simply the latest two. */
export function visitsToCompare(visits: Visit[]): [earlier: Day, later: Day] | null {
  for (const later of visits) {
    const earlier = visits.find(
      ({day, types}) => day < later.day && types.some(type => later.types.includes(type)),
    );
    if (earlier) return [earlier.day, later.day];
  }
  const [later, earlier] = visits;
  return later && earlier ? [earlier.day, later.day] : null;
}

/** One thing at two visits. `either` is its later value, or the only one. */
export interface VisitPair<T> {
  id: string;
  before?: T;
  after?: T;
  either: T;
  /** Absent unless both visits have it. */
  progress?: Progress;
}

export interface VisitComparison {
  figures: VisitPair<DatedMeasurement>[];
  specialTests: VisitPair<SpecialTestResult>[];
  photos: VisitPair<MarkedMedia>[];
}

/** Any positive is worse than a negative, and a painful one worse still. */
const troubleOf = ({result, pain}: SpecialTestResult): number => (result === 'pos' ? 1 + pain : 0);

const NEWS_FIRST = ['worse', 'better', 'neither', undefined];

/** Where a thing was done twice in a day, the second time counts. */
export function compareVisits(bundle: Bundle, earlier: Day, later: Day): VisitComparison {
  function paired<T>(
    read: (assessment: Assessment) => T[],
    idOf: (item: T) => string,
    judge: (before: T, after: T) => Progress = () => 'neither',
  ): VisitPair<T>[] {
    const on = (day: Day): Record<string, T> =>
      keyBy(oldestFirst(bundle.assessments.filter(({date}) => date === day)).flatMap(read), idOf);
    const [befores, afters] = [on(earlier), on(later)];
    const pairs = Object.entries({...befores, ...afters}).map(([id, either]) => {
      const [before, after] = [befores[id], afters[id]];
      return {
        id,
        before,
        after,
        either,
        progress: before && after ? judge(before, after) : undefined,
      };
    });
    return sortBy(pairs, [({progress}) => NEWS_FIRST.indexOf(progress)]);
  }

  return {
    figures: paired(
      assessment => datedMeasurements(bundle, [assessment]),
      ({measure, side}) => `${measure}.${side}`,
      progressBetween,
    ),
    specialTests: paired(
      ({id}) => bodyOf(bundle, id).specialTests.filter(({result}) => result !== 'not_done'),
      ({key}) => key,
      (before, after) => progressOfGain(troubleOf(before) - troubleOf(after)),
    ),
    photos: paired(
      assessment =>
        assessment.type === 'posture' ? markedMediaOf(subjectOf(bundle, assessment)) : [],
      ({view}) => view,
    ),
  };
}
