import {DAY_MS, RETENTION_DAYS, toInstant} from '@plumbline/core';
import {and, eq, lte, type SQL} from 'drizzle-orm';
import type {Services} from '../services';
import {clients} from './tables';

/** Removes the files and rows of every client that matches. Safe in several processes at once. */
export async function purgeClients({db, media}: Services, isDue: SQL): Promise<void> {
  for (const {id} of await db.select({id: clients.id}).from(clients).where(isDue)) {
    await db.transaction(async tx => {
      // Checked again under the lock: the client may have been restored or handed over since.
      const [stillDue] = await tx
        .select({id: clients.id})
        .from(clients)
        .where(and(eq(clients.id, id), isDue))
        .for('update');
      if (!stillDue) return;
      // Files first: if this process dies in between, the rows lead the next sweep back here.
      await media.removeClientFolder(id);
      await tx.delete(clients).where(eq(clients.id, id));
    });
  }
}

export function sweepDeletedClients(services: Services): Promise<void> {
  return purgeClients(
    services,
    lte(clients.deletedAt, toInstant(services.clock.now() - RETENTION_DAYS * DAY_MS)),
  );
}
