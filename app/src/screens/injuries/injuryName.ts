import type {Injury} from '@plumbline/core';
import type {TFunction} from 'i18next';

/** "Right shoulder" */
export function injuryName({region, side}: Injury, t: TFunction): string {
  const name = t(`common:regions.${region}`);
  return t(`injuries:sided.${side}`, {name, midSentence: name.toLowerCase()});
}
