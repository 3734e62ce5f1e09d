import {attemptEach} from '@plumbline/core';
import type {FastifyBaseLogger} from 'fastify';
import {sweepSessions} from '../auth/sessions';
import {sweepDeletedAccounts} from '../deletion/sweep';
import {followTimeZones} from '../facilities/followTimeZones';
import {sweepMedia} from '../media/sweep';
import {sweepDeletedClients} from '../records/purgeClients';
import type {Services} from '../services';
import {sweepReceipts} from '../sync/receipts';

const SWEEP_INTERVAL_MS = 60 * 60_000;
const STEPS = [
  sweepDeletedClients,
  sweepDeletedAccounts,
  sweepMedia,
  sweepReceipts,
  sweepSessions,
  followTimeZones,
];

/** Removes whatever has come due. A step that fails does not hold up the rest. */
export async function sweep(services: Services): Promise<void> {
  await attemptEach(STEPS, step => step(services));
}

/** Sweeps now and then hourly. The returned function stops it, after any sweep under way. */
export function startHourlySweep(services: Services, log: FastifyBaseLogger): () => Promise<void> {
  let running = Promise.resolve();
  const run = (): void => {
    running = running
      .then(() => sweep(services))
      .catch((err: unknown) => log.error({err}, 'sweep failed'));
  };
  const timer = setInterval(run, SWEEP_INTERVAL_MS);
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
