import {testCues, testPhaseAt, type TestCue, type TestPhase, type TestPlan} from '@plumbline/core';
import {useEffect, useState} from 'react';
import {useDevice} from '../../native/device';
import type {Vibration} from '../../native/feedback/parts';

const REDRAW_MS = 100;

const VIBRATIONS: Record<TestCue['sound'], Vibration> = {
  tick: 'tick',
  start: 'success',
  finish: 'warning',
};

export interface TestRun {
  stage: 'waiting' | 'running' | 'over';
  elapsedMs: number;
  /** Undefined once the time is up. */
  phase?: TestPhase;
  count: number;
  /** Whether taps count now. They still do after the end, for a last repetition or a correction. */
  counting: boolean;
  start: () => void;
  stop: () => void;
  reset: () => void;
  addToCount: (step: 1 | -1) => void;
}

/** Runs a plan by the clock, so that a slow or suspended app cannot stretch a test. */
export function useTestRun(plan: TestPlan): TestRun {
  const {playSound, vibrate} = useDevice();
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const [elapsedMs, setElapsedMs] = useState(0);
  const [stopped, setStopped] = useState(false);
  const [count, setCount] = useState(0);
  const phase = testPhaseAt(plan, elapsedMs);
  const isOver = stopped || !phase;

  useEffect(() => {
    if (startedAt === null || isOver) return;
    let cues = testCues(plan);
    let timer: ReturnType<typeof setTimeout>;
    const readClock = (): void => {
      const elapsed = Date.now() - startedAt;
      // After a stall only the latest cue sounds, instead of a burst of missed beats.
      const due = cues.filter(({at}) => at <= elapsed).at(-1);
      cues = cues.filter(({at}) => at > elapsed);
      if (due) {
        playSound(due.sound);
        vibrate(VIBRATIONS[due.sound]);
      }
      setElapsedMs(elapsed);
      if (cues[0])
        timer = setTimeout(
          readClock,
          Math.min(cues[0].at - elapsed, REDRAW_MS - (elapsed % REDRAW_MS)),
        );
    };
    readClock();
    return () => clearTimeout(timer);
  }, [plan, startedAt, isOver, playSound, vibrate]);

  const begun = isOver ? 'over' : 'running';
  return {
    stage: startedAt === null ? 'waiting' : begun,
    elapsedMs,
    phase,
    count,
    counting: startedAt !== null && (!phase || phase === plan.phases.at(-1)),
    start: () => setStartedAt(Date.now()),
    stop: () => {
      if (startedAt !== null) setElapsedMs(Date.now() - startedAt);
      setStopped(true);
      vibrate('success');
    },
    reset: () => {
      setStartedAt(null);
      setElapsedMs(0);
      setStopped(false);
      setCount(0);
    },
    addToCount: step => {
      setCount(current => Math.max(0, current + step));
      vibrate('tick');
    },
  };
}
