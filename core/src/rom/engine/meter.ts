import type {RomMovement} from '../movements';
import {LONGEST_STEP_MS, createAngleEngine} from './angleEngine';
import {jointReading, type JointReading} from './jointAngle';
import type {MotionSample, MotionVector} from './samples';

/** A tap shakes the phone, so it waits this long for the phone to settle. */
const TAP_PATIENCE_MS = 1500;
/** An unlearned bias looks like movement, so this much "Hold still" brings the offer to learn it. */
const UNSTEADY_BEFORE_REST_MS = 3000;

const HANDS_FREE_HOLD_MS = {zero: 2000, capture: 1000};
const LEAST_MOVE_DEG = 4;

export type MeterStep = 'zero' | 'capture';

export type MeterEvent =
  | {kind: 'zeroed'}
  | {kind: 'captured'; reading: JointReading}
  | {kind: 'refused'; reason: 'unsteady' | NonNullable<JointReading['obstacle']>};

/** What the dial shows. */
export interface MeterDisplay {
  steady: boolean;
  /** Whole degrees; null before Zero. */
  degrees: number | null;
  /** How much of its hold hands-free mode has counted, in tenths from 0 to 1. */
  held: number;
  /** The phone should be laid down, so that the gyroscope's bias can be learned. */
  needsRest: boolean;
}

/** Zero and Capture, by tap or hands-free. Every `now` is in milliseconds on one monotonic clock. */
export interface RomMeter {
  feed: (sample: MotionSample, now: number) => void;
  request: (step: MeterStep, now: number) => void;
  /** Drops the Zero and any waiting tap. */
  reset: () => void;
  /** Call many times a second. */
  poll: (
    setup: {movement: RomMovement; handsFree: boolean},
    now: number,
  ) => {display: MeterDisplay; event: MeterEvent | null};
  bias: () => MotionVector | null;
}

export function createRomMeter(keptBias: MotionVector | null): RomMeter {
  const engine = createAngleEngine(keptBias);
  let fedAt = -Infinity;
  let hasGyroscope = false;
  let restOffered = false;
  let spell: {steady: boolean; since: number} | null = null;
  let tap: {step: MeterStep; at: number} | null = null;
  /** `captured` lasts until the phone has left the end position, which must not become the next Zero. */
  let phase: 'idle' | 'zeroed' | 'captured' = 'idle';
  let stirred = false;
  let holdingSince: number | null = null;

  function take(step: MeterStep, reading: JointReading | null): MeterEvent | null {
    tap = null;
    holdingSince = null;
    stirred = false;
    if (step === 'zero') {
      engine.zero();
      phase = 'zeroed';
      return {kind: 'zeroed'};
    }
    if (!reading) return null;
    engine.zero();
    phase = 'captured';
    return reading.obstacle
      ? {kind: 'refused', reason: reading.obstacle}
      : {kind: 'captured', reading};
  }

  function handsFreeStep(movement: RomMovement, reading: JointReading | null): MeterStep | null {
    if (!reading) return phase === 'idle' ? 'zero' : null;
    // Across a straight joint the angle stays 0, so there any stir counts as the move.
    const moved = movement.rule === 'deficit' ? stirred : reading.degrees >= LEAST_MOVE_DEG;
    return moved ? 'capture' : null;
  }

  const poll: RomMeter['poll'] = ({movement, handsFree}, now) => {
    const steady = now - fedAt <= LONGEST_STEP_MS && engine.isSteady();
    if (spell?.steady !== steady) spell = {steady, since: now};
    stirred ||= !steady;

    const angles = engine.angles();
    if (phase === 'captured' && angles && !steady && angles.arcDeg >= LEAST_MOVE_DEG) dropZero();
    const reading = phase === 'zeroed' && angles ? jointReading(movement, angles) : null;
    restOffered ||= steady
      ? reading?.obstacle === 'uncalibrated'
      : hasGyroscope && now - spell.since >= UNSTEADY_BEFORE_REST_MS;

    const dueStep = handsFree && steady ? handsFreeStep(movement, reading) : null;
    holdingSince = dueStep && (holdingSince ?? now);
    const held = dueStep ? (now - (holdingSince ?? now)) / HANDS_FREE_HOLD_MS[dueStep] : 0;

    let event: MeterEvent | null = null;
    if (tap && now - tap.at > TAP_PATIENCE_MS) {
      tap = null;
      event = {kind: 'refused', reason: 'unsteady'};
    } else if (tap && steady && fedAt >= tap.at) {
      // Samples queue up behind a tap, so it is judged only once they have come in.
      event = take(tap.step, reading);
    } else if (dueStep && held >= 1) {
      event = take(dueStep, reading);
    }

    const display = {
      steady,
      degrees: event?.kind === 'zeroed' ? 0 : reading && Math.round(reading.degrees),
      held: event ? 0 : Math.floor(held * 10) / 10,
      needsRest: restOffered && engine.bias() === null,
    };
    return {display, event};
  };

  function dropZero(): void {
    phase = 'idle';
    engine.forgetZero();
  }

  return {
    feed: (sample, now) => {
      if (engine.feed(sample)) fedAt = now;
      hasGyroscope = sample.rotationRate !== null;
    },
    request: (step, now) => {
      // If a new Zero is refused, the old one must not stand in for it.
      if (step === 'zero') dropZero();
      tap = {step, at: now};
    },
    reset: () => {
      tap = null;
      holdingSince = null;
      if (phase === 'zeroed') dropZero();
    },
    poll,
    bias: engine.bias,
  };
}
