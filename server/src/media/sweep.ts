import {DAY_MS, idSchema} from '@plumbline/core';
import {inArray} from 'drizzle-orm';
import {chunk} from 'es-toolkit';
import type {Queryable} from '../db/database';
import {media as mediaTable} from '../records/tables';
import type {Services} from '../services';
import {lockClients} from '../sync/lockClients';

const CLIENTS_PER_QUERY = 500;

async function recordedPaths(db: Queryable, clientIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({storagePath: mediaTable.storagePath})
    .from(mediaTable)
    .where(inArray(mediaTable.clientId, clientIds));
  return new Set(rows.map(({storagePath}) => storagePath));
}

async function removeStrays(
  {db, media}: Services,
  clientId: string,
  suspects: string[],
): Promise<void> {
  await db.transaction(async tx => {
    // An unknown client's folder is left alone, so that a wrong DATABASE_URL destroys nothing.
    if (!(await lockClients(tx, [clientId]))) return;
    // Read again under the lock, which an upload holds from its rename to its commit.
    const recorded = await recordedPaths(tx, [clientId]);
    for (const path of suspects) if (!recorded.has(path)) await media.remove(path);
  });
}

/** Removes what a dying process can leave: half an upload, or the file of a deleted record. */
export async function sweepMedia(services: Services): Promise<void> {
  const {db, media, clock} = services;
  await media.removeUploadsBegunBefore(clock.now() - DAY_MS);
  const clientIds = (await media.folders()).filter(name => idSchema.safeParse(name).success);
  for (const batch of chunk(clientIds, CLIENTS_PER_QUERY)) {
    const recorded = await recordedPaths(db, batch);
    for (const clientId of batch) {
      const suspects = (await media.storagePathsOf(clientId)).filter(path => !recorded.has(path));
      if (suspects.length > 0) await removeStrays(services, clientId, suspects);
    }
  }
}
