import type {ReviewedFinding} from '../analysis/reviewedFindings';
import {areaSchema, type Area, type Category} from '../records';
import {forbidsStretching, specialTestOfCode} from '../special/tests';

/** What a client's current findings rule out. */
export interface Precautions {
  /** Waiting for clearance or for a test's answer. It has `general` only when it has every area. */
  held: Set<Area>;
  noStretching: Set<Area>;
}

export type Precaution = keyof Precautions;

/** Enough of a built-in or a facility's exercise to judge it by. */
export interface ExerciseLoad {
  category: Category;
  targetRegion: Area;
  alsoLoads?: readonly Area[];
}

/** A stretch anywhere below a nerve sign pulls on the same nerve: a calf stretch on the sciatic. */
const NERVE_COURSES: Area[][] = [
  ['neck', 'thoracic', 'shoulder', 'elbow', 'wrist'],
  ['lumbar', 'pelvis', 'knee', 'ankle'],
];

function regionsNotToStretch(finding: ReviewedFinding): Area[] {
  if (finding.source === 'trainer') return [];
  const {code, region, figures} = finding;
  if (specialTestOfCode(code)?.sign === 'nerve') {
    const course = NERVE_COURSES.find(regions => regions.includes(region)) ?? [];
    return course.slice(course.indexOf(region));
  }
  return forbidsStretching(code) || figures.pastStraight ? [region] : [];
}

const SPINE: Area[] = ['neck', 'thoracic', 'lumbar'];

/** With a possible fracture, cord sign or unstable segment in the spine, no exercise is safe. */
export function holdsEveryArea({hold, region}: ReviewedFinding): boolean {
  return hold === 'same_day' && SPINE.includes(region);
}

function areasHeldBy(finding: ReviewedFinding): Area[] {
  if (holdsEveryArea(finding)) return areaSchema.options;
  return finding.hold ? [finding.region] : [];
}

export function precautionsFor(current: readonly ReviewedFinding[]): Precautions {
  return {
    held: new Set(current.flatMap(areasHeldBy)),
    noStretching: new Set(current.flatMap(regionsNotToStretch)),
  };
}

export function loadsAny(
  {targetRegion, alsoLoads = []}: ExerciseLoad,
  regions: Set<Area>,
): boolean {
  return [targetRegion, ...alsoLoads].some(region => regions.has(region));
}

/** Why the client should not do this exercise for now, or null if nothing speaks against it. */
export function precautionAgainst(
  exercise: ExerciseLoad,
  {held, noStretching}: Precautions,
): Precaution | null {
  if (loadsAny(exercise, held)) return 'held';
  return exercise.category === 'stretch' && loadsAny(exercise, noStretching)
    ? 'noStretching'
    : null;
}
