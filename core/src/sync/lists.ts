import {Refusal, type Assessment, type AssessmentStatus, type Bundle} from '../records';

/** Adds or replaces an item, keeping the byte order in which the server lists them. */
export function withItem<K extends string, T extends Record<K, string>>(
  items: readonly T[],
  item: T,
  by: K,
): T[] {
  const before = items.filter(other => other[by] < item[by]);
  const after = items.filter(other => other[by] > item[by]);
  return [...before, item, ...after];
}

export function findOrRefuse<T extends {id: string}>(items: readonly T[], id: string): T {
  const found = items.find(item => item.id === id);
  if (!found) throw new Refusal('not_found');
  return found;
}

export function withStatus(
  bundle: Bundle,
  status: AssessmentStatus,
  applies: (assessment: Assessment) => boolean,
): Bundle {
  return {
    ...bundle,
    assessments: bundle.assessments.map(assessment =>
      assessment.status !== status && applies(assessment) ? {...assessment, status} : assessment,
    ),
  };
}
