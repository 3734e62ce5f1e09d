import {compact, minBy, sortBy, uniq, uniqBy} from 'es-toolkit';
import {clientFindings, painfulRegions} from '../analysis/clientFindings';
import {severityRank, type ReviewedFinding} from '../analysis/reviewedFindings';
import {ageOn, type Day} from '../calendar';
import {suggestedBattery} from '../fitness/batteries';
import {
  MAX_ITEM_REASONS,
  programReasonSchema,
  type Area,
  type Bundle,
  type Finding,
  type ProgramItem,
  type Side,
} from '../records';
import {itemVersion, programItemFor} from './items';
import {exerciseFamily, libraryExercise, neighbourExercise} from './library';
import {loadsAny, precautionAgainst, precautionsFor, type Precautions} from './precautions';
import {MAINTENANCE, remediesFor, type Remedy} from './remedies';

export const MAX_SUGGESTED_EXERCISES = 9;

const OPPOSITE: Record<Side, Side> = {L: 'R', R: 'L', both: 'both', none: 'none'};

interface Needs {
  isSenior: boolean;
  painful: Set<Area>;
  precautions: Precautions;
}

interface Candidate {
  item: ProgramItem;
  finding: Finding;
  family: string;
  /** Lower is chosen sooner: a finding gets one more exercise for each step of severity. */
  turn: number;
}

/** The item, or the nearest easier exercise that no precaution speaks against. */
function permitted(item: ProgramItem | null, precautions: Precautions): ProgramItem | null {
  const exercise = item && libraryExercise(item.exerciseId);
  if (!exercise) return null;
  if (!precautionAgainst(exercise, precautions)) return item;
  return neighbourExercise(exercise.id, 'easier')
    ? permitted(itemVersion(item, 'easier'), precautions)
    : null;
}

function prescribe(
  remedy: Remedy,
  {side, region}: Pick<Finding, 'side' | 'region'>,
  {isSenior, painful, precautions}: Needs,
): ProgramItem | null {
  const isPlain = typeof remedy === 'string';
  const exercise = libraryExercise(isPlain ? remedy : remedy.awayFromSide);
  if (!exercise) return null;
  const wanted = isPlain ? side : OPPOSITE[side];
  // The side is kept even by an exercise that has none, in case its easier version has one.
  const usual = {...programItemFor(exercise), side: wanted};
  const goesGently = isSenior || painful.has(region) || loadsAny(exercise, painful);
  return permitted(goesGently ? itemVersion(usual, 'easier') : usual, precautions);
}

const rungOf = ({exerciseId}: ProgramItem): number =>
  libraryExercise(exerciseId)?.ladder.indexOf(exerciseId) ?? 0;
const workOf = ({reps, holdSec}: ProgramItem): number => reps ?? holdSec ?? 0;

/** Versions of one exercise become one item: the gentlest, for every side that was asked for. */
function merged(versions: ProgramItem[], findings: Finding[]): ProgramItem | undefined {
  const gentlest = minBy(sortBy(versions, [workOf]), rungOf);
  if (!gentlest) return undefined;
  const sides = uniq(versions.map(({side}) => side));
  const exercise = {id: gentlest.exerciseId, category: gentlest.category};
  return {
    ...gentlest,
    side: programItemFor(exercise, sides.length > 1 ? 'both' : gentlest.side).side,
    reasons: uniqBy(findings, ({side}) => side)
      .slice(0, MAX_ITEM_REASONS)
      .map(finding => programReasonSchema.parse(finding)),
  };
}

/** Each category that the findings call for is sure of one place. The rest go by turn. */
function chosenFamilies(candidates: Candidate[]): string[] {
  const queue = sortBy(candidates, ['turn']);
  const firstOfEachCategory = uniqBy(queue, ({item}) => item.category);
  return uniq([...firstOfEachCategory, ...queue].map(({family}) => family)).slice(
    0,
    MAX_SUGGESTED_EXERCISES,
  );
}

/** One program for all of a client's current findings, the worst finding's exercises first. */
export function suggestProgram(
  bundle: Bundle,
  today: Day,
  current = clientFindings(bundle).current,
): ProgramItem[] {
  const needs: Needs = {
    isSenior: suggestedBattery(ageOn(bundle.client.birthDate, today)) === 'fitness_senior',
    painful: painfulRegions(bundle),
    precautions: precautionsFor(current),
  };
  if (current.length === 0) {
    const items = MAINTENANCE.map(id => prescribe(id, {side: 'none', region: 'general'}, needs));
    return compact(compact(items).map(item => merged([item], [])));
  }

  const candidates = current
    .filter(({region}) => !needs.precautions.held.has(region))
    .flatMap(finding =>
      compact(remediesFor(finding).map(remedy => prescribe(remedy, finding, needs))).map(
        (item, place): Candidate => ({
          item,
          finding,
          family: exerciseFamily(item.exerciseId),
          turn: place - severityRank(finding.severity),
        }),
      ),
    );
  const chosen = chosenFamilies(candidates);
  return uniq(candidates.map(({family}) => family))
    .filter(family => chosen.includes(family))
    .flatMap(family => {
      const group = candidates.filter(candidate => candidate.family === family);
      return (
        merged(
          group.map(({item}) => item),
          group.map(({finding}) => finding),
        ) ?? []
      );
    });
}

/**
 * The suggestion as things stand, which follows a dismissal, a clearance or a new referral at
 * once. There is none until something has been sent to analysis. A caller that already has the
 * current findings passes them, as they are the costly part.
 */
export function currentSuggestion(
  bundle: Bundle,
  today: Day,
  current?: ReviewedFinding[],
): ProgramItem[] {
  const wasAnalysed =
    bundle.suggestion.length > 0 || bundle.assessments.some(({status}) => status !== 'draft');
  return wasAnalysed && bundle.assessments.length > 0 ? suggestProgram(bundle, today, current) : [];
}
