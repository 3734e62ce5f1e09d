import type {RomMovement} from '../movements';
import type {PhoneAngles} from './angleEngine';
import {DEGREES_PER_RADIAN} from './samples';

/** From here up, gravity alone cannot tell an angle from its mirror past 180°. */
const NEAR_HALF_TURN_DEG = 159;
/** No joint passes 180° by so much that its tilt falls back under this. */
const LEAST_FOLDED_TILT_DEG = 120;
/** Gravity cannot correct a turn about the vertical, so its error grows with time. */
const LONGEST_VERTICAL_TURN_MS = 30_000;

/**
 * What counts as a turn about the vertical. The neck and trunk are often turned while seated or
 * reclined. Elsewhere, anything but a large turn about a plainly vertical axis is a twist or a swivel.
 */
const VERTICAL_TURN = {
  ofSpine: {leastDeg: 2, axisWithinDeg: 70},
  other: {leastDeg: 15, axisWithinDeg: 20},
};

export interface JointReading {
  degrees: number;
  /** The angle is right only if the movement kept to what gravity can see, so the trainer is asked. */
  doubt?: 'may_pass_half_turn' | 'tilt_only';
  /** The angle may not be saved. */
  obstacle?: 'uncalibrated' | 'lost_track';
}

function isAboutVertical({tiltDeg, arcDeg}: PhoneAngles, turnsSpine: boolean): boolean {
  const {leastDeg, axisWithinDeg} = VERTICAL_TURN[turnsSpine ? 'ofSpine' : 'other'];
  const sine = (degrees: number): number => Math.sin(degrees / DEGREES_PER_RADIAN);
  return arcDeg >= leastDeg && sine(tiltDeg / 2) < sine(arcDeg / 2) * sine(axisWithinDeg);
}

/** The joint's angle is the change of tilt, but for the two things that tilt cannot show. */
export function jointReading(movement: RomMovement, angles: PhoneAngles): JointReading {
  const {tiltDeg, arcDeg, followed, calibrated, sinceZeroMs} = angles;
  // The phone is carried from one segment to the other, so how it turned on the way means nothing.
  if (movement.method === 'across_joint') return {degrees: tiltDeg};

  if (followed && arcDeg >= NEAR_HALF_TURN_DEG && tiltDeg >= LEAST_FOLDED_TILT_DEG)
    return {degrees: arcDeg};
  if (tiltDeg >= NEAR_HALF_TURN_DEG) return {degrees: tiltDeg, doubt: 'may_pass_half_turn'};

  const turnsSpine = movement.key.endsWith('.rotation');
  if (isAboutVertical(angles, turnsSpine)) {
    if (!calibrated) return {degrees: tiltDeg, obstacle: 'uncalibrated'};
    const isSound = followed && sinceZeroMs <= LONGEST_VERTICAL_TURN_MS;
    return isSound ? {degrees: arcDeg} : {degrees: tiltDeg, obstacle: 'lost_track'};
  }
  return turnsSpine && !followed ? {degrees: tiltDeg, doubt: 'tilt_only'} : {degrees: tiltDeg};
}
