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
/** An axis nearer upright than level is not that of any guided position, and tilt misses much of the turn. */
const SWIVEL = {leastDeg: 15, axisWithinDeg: 45};

export interface JointReading {
  degrees: number;
  /** The sensors cannot tell whether this is the joint's angle, so the trainer is asked. */
  doubt?: 'may_pass_half_turn' | 'tilt_only' | 'swivelled';
  /** The angle may not be saved. */
  obstacle?: 'uncalibrated' | 'lost_track';
}

function isAboutVertical(
  {tiltDeg, arcDeg}: PhoneAngles,
  {leastDeg, axisWithinDeg}: typeof SWIVEL,
): boolean {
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
  const isSound = calibrated && followed && sinceZeroMs <= LONGEST_VERTICAL_TURN_MS;
  const swivelled = !turnsSpine && isSound && isAboutVertical(angles, SWIVEL);
  const reading = (degrees: number): JointReading =>
    swivelled ? {degrees, doubt: 'swivelled'} : {degrees};

  if (isAboutVertical(angles, VERTICAL_TURN[turnsSpine ? 'ofSpine' : 'other'])) {
    if (!calibrated) return {degrees: tiltDeg, obstacle: 'uncalibrated'};
    return isSound ? reading(arcDeg) : {degrees: tiltDeg, obstacle: 'lost_track'};
  }
  return turnsSpine && !followed ? {degrees: tiltDeg, doubt: 'tilt_only'} : reading(tiltDeg);
}
