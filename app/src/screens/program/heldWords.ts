import type {Precautions} from '@plumbline/core';
import type {Voice} from '../analysis/areaWording';

/** Options for a string about held regions. General fitness is held only when everything is. */
export function heldWords(
  held: Precautions['held'],
  t: Voice['t'],
): {regions: string; context?: 'all'} {
  return {
    regions: [...held].map(region => t(`common:regions.${region}`)).join(', '),
    context: held.has('general') ? 'all' : undefined,
  };
}
