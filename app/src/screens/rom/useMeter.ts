import {
  createRomMeter,
  type MeterDisplay,
  type MeterEvent,
  type MeterStep,
  type MotionVector,
  type RomMovement,
} from '@plumbline/core';
import {isEqual} from 'es-toolkit';
import {useEffect, useEffectEvent, useState} from 'react';
import {BehaviorSubject} from 'rxjs';
import {useRemembered} from '../../hooks/preferences';
import {useDevice} from '../../native/device';

const POLL_MS = 33;
const BLANK: MeterDisplay = {steady: false, degrees: null, held: 0, needsRest: false};

interface MeterOptions {
  movement: RomMovement;
  /** The Zero is dropped whenever this changes. */
  attempt: number;
  running: boolean;
  handsFree: boolean;
  onEvent: (event: MeterEvent) => void;
  /** The phone was laid down as asked. */
  onRested: () => void;
}

export interface Meter {
  sensorMissing: boolean;
  /** Changes without a render, so that samples redraw only what subscribes to it. */
  display: BehaviorSubject<MeterDisplay>;
  request: (step: MeterStep) => void;
}

/** Feeds the phone's motion to core's meter while `running`, and keeps the gyroscope's bias. */
export function useMeter({
  movement,
  attempt,
  running,
  handsFree,
  onEvent,
  onRested,
}: MeterOptions): Meter {
  const {watchMotion} = useDevice();
  const [keptBias, keepBias] = useRemembered<MotionVector | null>('gyroscopeBias', null);
  const [meter] = useState(() => createRomMeter(keptBias));
  const [display] = useState(() => new BehaviorSubject(BLANK));
  const [sensorMissing, setSensorMissing] = useState(false);

  const storeBias = useEffectEvent(() => {
    if (meter.bias() !== keptBias) keepBias(meter.bias());
  });

  const poll = useEffectEvent(() => {
    const {display: next, event} = meter.poll({movement, handsFree}, performance.now());
    if (display.value.needsRest && !next.needsRest) onRested();
    if (!isEqual(next, display.value)) display.next(next);
    if (event) onEvent(event);
    // Later ones come every half second at rest, and are stored once, as the sensor stops.
    if (!keptBias) storeBias();
  });

  const noteSensor = useEffectEvent((missing: boolean) => {
    if (missing !== sensorMissing) setSensorMissing(missing);
  });

  useEffect(() => {
    if (!running) return;
    const stop = watchMotion(
      sample => {
        meter.feed(sample, performance.now());
        noteSensor(false);
      },
      () => noteSensor(true),
    );
    const timer = setInterval(poll, POLL_MS);
    return () => {
      clearInterval(timer);
      stop();
      storeBias();
    };
  }, [watchMotion, meter, running]);

  useEffect(() => meter.reset(), [meter, attempt]);

  return {sensorMissing, display, request: step => meter.request(step, performance.now())};
}
