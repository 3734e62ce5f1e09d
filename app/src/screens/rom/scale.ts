import type {RomMovement} from '@plumbline/core';
import {clamp} from 'es-toolkit';

/** The stretch of angles that a movement's dial and bars show. */
export interface Scale {
  from: number;
  to: number;
}

/** Each divides into four round steps. */
const ENDS = [20, 40, 60, 80, 100, 120, 160];

export function scaleOf({rule, normal, region}: RomMovement): Scale {
  if (rule === 'deficit') return {from: -30, to: 10};
  if (normal === null) return {from: 0, to: region === 'shoulder' ? 80 : 20};
  return {from: 0, to: ENDS.find(end => end > normal) ?? 180};
}

/** Where an angle lies on the scale, from 0 to 1. */
export function shareOf({from, to}: Scale, degrees: number): number {
  return clamp((degrees - from) / (to - from), 0, 1);
}
