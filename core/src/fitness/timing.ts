import {range} from 'es-toolkit';
import type {FitnessTest} from './batteries';
import {scoreProblem} from './entry';
import {fitnessNormFor} from './norms';
import {scoreScale} from './scale';

/** A stretch of a test, in milliseconds from the press of Start. */
export interface TestPhase {
  name: 'ready' | 'work' | 'step' | 'sit' | 'pulse';
  from: number;
  to: number;
  beatMs?: number;
}

export interface TestPlan {
  phases: TestPhase[];
  /** What gives the score. Taps and laps are counted in the last phase. */
  scoredBy: 'taps' | 'laps' | 'stopwatch';
  /** The trainer ends it; its last phase only keeps a forgotten clock from running for ever. */
  openEnded: boolean;
}

export interface TestCue {
  at: number;
  sound: 'tick' | 'start' | 'finish';
}

type Step = [name: TestPhase['name'], seconds: number, beatMs?: number];

function plan(scoredBy: TestPlan['scoredBy'], steps: Step[], openEnded = false): TestPlan {
  let end = 0;
  const phases = steps.map(([name, seconds, beatMs]) => ({
    name,
    beatMs,
    from: end,
    to: (end += seconds * 1000),
  }));
  return {phases, scoredBy, openEnded};
}

const READY: Step = ['ready', 3, 1000];
const STEP_BEAT_MS = 60_000 / 96;

const PLANS: Partial<Record<FitnessTest, TestPlan>> = {
  push_ups: plan('taps', [['work', 600]], true),
  sit_ups: plan('taps', [READY, ['work', 60]]),
  step_test: plan('taps', [READY, ['step', 180, STEP_BEAT_MS], ['sit', 5], ['pulse', 60]]),
  chair_stand: plan('taps', [READY, ['work', 30]]),
  arm_curl: plan('taps', [READY, ['work', 30]]),
  six_min_walk: plan('laps', [READY, ['work', 360]]),
  two_min_step: plan('taps', [READY, ['work', 120]]),
  up_and_go: plan('stopwatch', [['work', 120]], true),
};
const PACED_PUSH_UPS = plan('taps', [READY, ['work', 600, 3000]], true);

/** The standard course of the walk is 50 yards round. */
export const WALK_LAP_METRES = 45.72;

/** Whether this age's table was made with another technique than the adults'. */
export function hasYouthProtocol(test: FitnessTest, age: number): boolean {
  const source = fitnessNormFor(test, 'F', age)?.source;
  return source === 'presidents_challenge' || (test === 'grip' && source === 'paps');
}

/** Undefined for a test that is read off a tape or a dial. */
export function testPlanFor(test: FitnessTest, age: number): TestPlan | undefined {
  return test === 'push_ups' && hasYouthProtocol(test, age) ? PACED_PUSH_UPS : PLANS[test];
}

/** Undefined once the test is over. */
export function testPhaseAt({phases}: TestPlan, elapsedMs: number): TestPhase | undefined {
  return phases.find(({to}) => elapsedMs < to);
}

const OPENING_SOUNDS = {
  ready: 'tick',
  work: 'start',
  step: 'start',
  sit: 'finish',
  pulse: 'start',
} as const;

/** Every sound of a test, in order. Each is placed from the start, so that lateness never adds up. */
export function testCues({phases}: TestPlan): TestCue[] {
  return phases.flatMap(({name, from, to, beatMs}, index): TestCue[] => [
    {at: from, sound: OPENING_SOUNDS[name]},
    ...(beatMs ? range(from + beatMs, to, beatMs) : []).map((at): TestCue => ({at, sound: 'tick'})),
    ...(index === phases.length - 1 ? [{at: to, sound: 'finish'} as const] : []),
  ]);
}

/**
 * A client who gives up a timed test keeps their count. A pulse is a score only if it was counted
 * for its whole minute, and a stopwatch only if someone stopped it.
 */
export function runGivesScore(testPlan: TestPlan, elapsedMs: number): boolean {
  const ranOut = !testPhaseAt(testPlan, elapsedMs);
  if (testPlan.scoredBy === 'stopwatch') return !ranOut;
  return ranOut || testPlan.phases.at(-1)?.name !== 'pulse';
}

/** The best time so far, in seconds. A try too short to be possible was a false start. */
export function fasterTry(
  test: FitnessTest,
  elapsedMs: number,
  best: number | null,
): number | null {
  const seconds = scoreScale(test, 'metric').toReading(elapsedMs / 1000);
  return scoreProblem(test, seconds) ? best : Math.min(seconds, best ?? seconds);
}
