import {randomUUID} from 'node:crypto';
import {
  NO_MARKS,
  Refusal,
  WRITE_HEADERS,
  decideWrite,
  stampFor,
  targetOf,
  toInstant,
  type Bundle,
  type Change,
  type MediaItem,
  type WriteHeaders,
} from '@plumbline/core';
import {and, eq, isNull, lt, ne, or} from 'drizzle-orm';
import {differenceBy, isEqual} from 'es-toolkit';
import type {StaffCaller} from '../auth/guard';
import {profiles} from '../auth/tables';
import type {Transaction} from '../db/database';
import {readBundle, type BodyChoice} from '../records/readBundles';
import {insertBundles, updateBundle} from '../records/storeBundles';
import {clients} from '../records/tables';
import type {Services} from '../services';
import {lockClients} from './lockClients';
import {claimReceipt} from './receipts';
import {recordMarks} from './tables';

const ACTIVITY_GRAIN_MS = 60_000;

export interface WriteRequest {
  caller: StaffCaller;
  clientId: string;
  change: Change;
  headers: WriteHeaders;
}

function bodiesNeededBy(change: Change): BodyChoice {
  if (change.op === 'put') return [change.assessmentId];
  return change.op === 'analyse' || (change.op === 'delete' && change.resource === 'media')
    ? 'all'
    : [];
}

function decidesExistence(change: Change): boolean {
  return (
    change.op === 'restore' ||
    ((change.op === 'create' || change.op === 'delete') && change.resource === 'clients')
  );
}

async function requireActiveTrainer(
  tx: Transaction,
  facilityId: string,
  trainerId: string,
): Promise<void> {
  const found = await tx.$count(
    profiles,
    and(
      eq(profiles.id, trainerId),
      eq(profiles.facilityId, facilityId),
      profiles.active,
      isNull(profiles.deletionRequestedAt),
    ),
  );
  if (!found) throw new Refusal('invalid', {trainerId: 'invalid'});
}

/** Null for a write that had already taken effect. */
async function applyOnce(
  tx: Transaction,
  {clock}: Services,
  {caller, clientId, change, headers}: WriteRequest,
): Promise<{bundle: Bundle; removedMedia: MediaItem[]} | null> {
  const writeId = headers[WRITE_HEADERS.writeId] ?? randomUUID();
  const {timeZone} = caller.facility;
  const claim = {
    profileId: caller.id,
    writeId,
    now: clock.now(),
    permanent: decidesExistence(change),
  };
  if (!(await claimReceipt(tx, claim))) {
    // A repeat passes even after a hand-over or a purge, but never for another facility's client.
    const isForeign = and(eq(clients.id, clientId), ne(clients.facilityId, caller.facilityId));
    if (await tx.$count(clients, isForeign)) throw new Refusal('not_found');
    return null;
  }

  const before = (await lockClients(tx, [clientId]))
    ? await readBundle(tx, clientId, bodiesNeededBy(change))
    : null;
  const recordId = targetOf(clientId, change);
  const [storedMarks = NO_MARKS] = await tx
    .select({stamps: recordMarks.stamps, deleted: recordMarks.deleted})
    .from(recordMarks)
    .where(and(eq(recordMarks.recordId, recordId), eq(recordMarks.clientId, clientId)));

  const now = clock.now();
  const {bundle, marks} = decideWrite(before, storedMarks, {
    writeId,
    actor: caller,
    timeZone,
    change,
    stamp: stampFor(headers, writeId, now),
    now,
  });
  if (change.op === 'reassign') await requireActiveTrainer(tx, caller.facilityId, change.trainerId);

  if (!before) await insertBundles(tx, [bundle], timeZone);
  else if (bundle !== before) await updateBundle(tx, before, bundle, timeZone);
  if (!isEqual(marks, storedMarks)) {
    await tx
      .insert(recordMarks)
      .values({recordId, clientId, ...marks})
      .onConflictDoUpdate({target: [recordMarks.recordId, recordMarks.clientId], set: marks});
  }
  return {bundle, removedMedia: differenceBy(before?.media ?? [], bundle.media, ({id}) => id)};
}

// Outside the write's transaction, so that one trainer's writes do not queue on their profile row.
async function noteActivity({db, clock}: Services, profileId: string): Promise<void> {
  const now = clock.now();
  const isStale = or(
    isNull(profiles.lastActiveAt),
    lt(profiles.lastActiveAt, toInstant(now - ACTIVITY_GRAIN_MS)),
  );
  await db
    .update(profiles)
    .set({lastActiveAt: toInstant(now)})
    .where(and(eq(profiles.id, profileId), isStale));
}

/** The one path for every write to a client or to a record under them. Returns the result, unless it was a repeat. */
export async function commitWrite(
  services: Services,
  request: WriteRequest,
): Promise<Bundle | undefined> {
  const {bundle, removedMedia = []} =
    (await services.db.transaction(tx => applyOnce(tx, services, request))) ?? {};
  await Promise.all([
    noteActivity(services, request.caller.id),
    ...removedMedia
      .filter(({uploaded}) => uploaded)
      .map(({storagePath}) => services.media.remove(storagePath)),
  ]);
  return bundle;
}
