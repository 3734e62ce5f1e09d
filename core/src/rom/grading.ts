import type {RomMovement} from './movements';

/** An angle alone is never severe. */
export type RomVerdict = 'normal' | 'mild' | 'moderate';

export const ROM_ASYMMETRY_LIMITS = {mild: 10, moderate: 20};

/** A change between visits of no more than this says nothing about the joint. */
export const ROM_MEASURING_ERROR = 5;

/** Where the mild and the moderate band begin, going down from normal. Null without a norm. */
export function romLimits({rule, normal}: RomMovement): {mild: number; moderate: number} | null {
  if (rule === 'compare_only') return null;
  if (rule === 'deficit') return {mild: -5, moderate: -10};
  // Multiplying first keeps the limits exact: 180 * 0.7 is 125.99999999999999.
  return {mild: (normal * 80) / 100, moderate: (normal * 70) / 100};
}

export function romVerdict(movement: RomMovement, value: number): RomVerdict | null {
  const limits = romLimits(movement);
  if (!limits) return null;
  if (value < limits.moderate) return 'moderate';
  // Exactly 80 % of a range is normal, while exactly 5° short of straight is already mild.
  const isMild = movement.rule === 'deficit' ? value <= limits.mild : value < limits.mild;
  return isMild ? 'mild' : 'normal';
}

export function romAsymmetryVerdict(difference: number): RomVerdict {
  if (difference > ROM_ASYMMETRY_LIMITS.moderate) return 'moderate';
  return difference > ROM_ASYMMETRY_LIMITS.mild ? 'mild' : 'normal';
}

/** Rounded down, so that a mild value never reads as 80 %. */
export function romPercent(value: number, normal: number): number {
  return Math.floor((value * 100) / normal);
}

/** What a joint could possibly show. Anything outside is refused. */
export function romBounds({rule}: RomMovement): {min: number; max: number} {
  return rule === 'deficit' ? {min: -150, max: 60} : {min: 0, max: 240};
}

export function isPossibleRom(movement: RomMovement, value: number): boolean {
  const {min, max} = romBounds(movement);
  return value >= min && value <= max;
}

export type RomDoubt = 'near_zero' | 'far_from_normal';

/** Why a possible value is more likely a slip than the truth, if it is. */
export function romDoubt({rule, normal}: RomMovement, value: number): RomDoubt | null {
  if (rule === 'deficit') return value < -45 || value > 20 ? 'far_from_normal' : null;
  if (value <= 2) return 'near_zero';
  const highestLikely = normal === null ? 90 : Math.min(normal + 35, 200);
  return value > highestLikely ? 'far_from_normal' : null;
}
