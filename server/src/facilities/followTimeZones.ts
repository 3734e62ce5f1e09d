import type {Chart} from '@plumbline/core';
import {and, eq, ne, sql} from 'drizzle-orm';
import {chunk, groupBy, snakeCase} from 'es-toolkit';
import type {Transaction} from '../db/database';
import {derivedColumnsOf} from '../records/derivedColumns';
import {readBundleRows} from '../records/readBundles';
import {rowsAsTable} from '../records/storeBundles';
import {clients} from '../records/tables';
import type {Services} from '../services';
import {lockClients} from '../sync/lockClients';
import {facilities} from './tables';

const CLIENTS_PER_BATCH = 200;

async function deriveAgain(tx: Transaction, facilityId: string, ids: string[]): Promise<void> {
  await lockClients(tx, ids);
  // Read under the lock, as the zone may have changed once more.
  const [facility] = await tx.select().from(facilities).where(eq(facilities.id, facilityId));
  if (!facility) return;
  const rows = (await readBundleRows(tx, ids, []))
    .map(({json}) => JSON.parse(json) as Chart)
    .map(chart => ({id: chart.client.id, ...derivedColumnsOf(chart, facility.timeZone)}));
  if (!rows[0]) return;
  const assignments = Object.keys(rows[0])
    .map(field => sql.identifier(snakeCase(field)))
    .map(column => sql`${column} = fresh.${column}`);
  await tx.execute(sql`
    update clients set ${sql.join(assignments, sql`, `)}
    from ${rowsAsTable(clients, rows)} fresh where fresh.id = clients.id`);
}

/**
 * Derives again the clients whose days were worked out in another zone than their facility's.
 * It follows a change of zone, and the hourly sweep finishes whatever that left undone.
 */
export async function followTimeZones({db}: Services, onlyFacilityId?: string): Promise<void> {
  const outdated = await db
    .select({id: clients.id, facilityId: clients.facilityId})
    .from(clients)
    .innerJoin(facilities, eq(facilities.id, clients.facilityId))
    .where(
      and(
        ne(clients.derivedInZone, facilities.timeZone),
        onlyFacilityId ? eq(facilities.id, onlyFacilityId) : undefined,
      ),
    );
  for (const [facilityId, own] of Object.entries(groupBy(outdated, row => row.facilityId))) {
    const ids = own.map(({id}) => id);
    for (const batch of chunk(ids, CLIENTS_PER_BATCH))
      await db.transaction(tx => deriveAgain(tx, facilityId, batch));
  }
}
