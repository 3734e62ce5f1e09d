import type {MotionSample} from '@plumbline/core';
import {clamp, sumBy} from 'es-toolkit';
import {FLAT_ON_LEVEL_HINGE, hingeSample, type Hinge, type Swing} from '../../fakes/hingeMotion';
import {benchSwitch} from '../bench/BenchSwitch';

const INTERVAL_MS = 10;
const SWING_MS = 300;
/** A hidden tab gets no timers. On return, that time is a gap and is not made up. */
const LONGEST_CATCH_UP_MS = 10_000;
const HINGE: Hinge = {...FLAT_ON_LEVEL_HINGE, bias: [0.0002, -0.0001, 0]};

export const shakyHand = benchSwitch('Shaky hand');

let tiltDeg = 0;
/** What is left to go of each recent move of the control. */
let unfinished: Swing[] = [];

export function tiltTo(degrees: number): void {
  const now = performance.now();
  const by = degrees - tiltDeg;
  // It sets off at full speed, so that a tap straight afterwards finds the phone moving.
  const left: Swing = timeMs => by * (1 - clamp((timeMs - now) / SWING_MS, 0, 1)) ** 3;
  const recent = unfinished.filter(toGo => toGo(now - LONGEST_CATCH_UP_MS) !== 0);
  unfinished = [...recent, left];
  tiltDeg = degrees;
}

export const hasBeenTilted = (): boolean => unfinished.length > 0;

/** Flat, it lies on a table. Once lifted, it has the hand's fine tremor on a slower sway. */
function heldInHand(shaky: boolean): Swing {
  return timeMs => {
    const wave = (hertz: number): number => Math.sin((2 * Math.PI * hertz * timeMs) / 1000);
    const degrees = tiltDeg - sumBy(unfinished, toGo => toGo(timeMs));
    const tremor = Math.min(1, degrees) * (0.06 * wave(9) + 0.12 * wave(2.3));
    return degrees + tremor + (shaky ? 4 * wave(2.3) : 0);
  };
}

export function watchSimulatedPhone(onSample: (sample: MotionSample) => void): () => void {
  let nextMs = performance.now();
  const timer = setInterval(() => {
    const now = performance.now();
    const swing = heldInHand(shakyHand.isOn());
    if (now - nextMs > LONGEST_CATCH_UP_MS) nextMs = now;
    // As on a phone, samples queue up while the app is busy.
    for (; nextMs <= now; nextMs += INTERVAL_MS) onSample(hingeSample(HINGE, swing, nextMs));
  }, 2 * INTERVAL_MS);
  return () => clearInterval(timer);
}
