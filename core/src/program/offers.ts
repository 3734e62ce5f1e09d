import {uniqBy} from 'es-toolkit';
import {MAX_PROGRAM_ITEMS, findingKey, type Finding, type ProgramItem} from '../records';
import type {ReviewedFinding} from '../analysis/reviewedFindings';
import {programItemFor} from './items';
import {exerciseFamily, libraryExercise} from './library';
import {precautionAgainst, precautionsFor, type ExerciseLoad, type Precaution} from './precautions';

/** One way in which the suggestion differs from a saved program, for the trainer to accept or not. */
export interface ProgramOffer {
  /** The same for as long as it is the same offer for the same reason. */
  key: string;
  /** `add`, `side` (the same exercise on other sides), or the reason to take the exercise out. */
  kind: 'add' | 'side' | 'resolved' | Precaution;
  item: ProgramItem;
}

const identityOf = (finding: Finding): string =>
  finding.source === 'rule' ? findingKey(finding) : finding.id;

function offer(kind: ProgramOffer['kind'], item: ProgramItem): ProgramOffer {
  const cause = item.reasons.slice(0, 1).map(identityOf);
  return {kind, item, key: [kind, exerciseFamily(item.exerciseId), item.side, ...cause].join('/')};
}

/** The trainer's doses, swaps and own additions are never questioned, unless a precaution does. */
export function programOffers(
  items: readonly ProgramItem[],
  suggestion: readonly ProgramItem[],
  current: readonly ReviewedFinding[],
): ProgramOffer[] {
  const precautions = precautionsFor(current);
  const standing = new Set(current.map(identityOf));
  const versionIn = (
    list: readonly ProgramItem[],
    {exerciseId}: ProgramItem,
  ): ProgramItem | undefined =>
    list.find(other => exerciseFamily(other.exerciseId) === exerciseFamily(exerciseId));

  function offerAbout(item: ProgramItem): ProgramOffer[] {
    const exercise = libraryExercise(item.exerciseId);
    // An item does not say which region a facility's own exercise is for.
    const load: ExerciseLoad = exercise ?? {category: item.category, targetRegion: 'general'};
    const precaution = precautionAgainst(load, precautions);
    if (precaution) return [offer(precaution, item)];
    const suggested = versionIn(suggestion, item);
    if (exercise && suggested) {
      const {side} = programItemFor(exercise, suggested.side);
      const isCovered = suggested.side === 'none' || item.side === 'both' || item.side === side;
      return isCovered ? [] : [offer('side', {...item, side, reasons: suggested.reasons})];
    }
    const isResolved =
      item.reasons.length > 0 && !item.reasons.some(reason => standing.has(identityOf(reason)));
    return isResolved ? [offer('resolved', item)] : [];
  }

  const additions = suggestion
    .filter(item => !versionIn(items, item))
    .slice(0, MAX_PROGRAM_ITEMS - items.length)
    .map(item => offer('add', item));
  return uniqBy([...additions, ...items.flatMap(offerAbout)], ({key}) => key);
}

export function withOffersAccepted(
  items: readonly ProgramItem[],
  accepted: readonly ProgramOffer[],
): ProgramItem[] {
  const kept = items.flatMap(item => {
    const about = accepted.find(each => each.item.exerciseId === item.exerciseId);
    if (!about) return item;
    return about.kind === 'side' ? about.item : [];
  });
  return [...kept, ...accepted.filter(({kind}) => kind === 'add').map(({item}) => item)];
}
