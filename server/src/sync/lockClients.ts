import {sql} from 'drizzle-orm';
import type {Transaction} from '../db/database';

/**
 * Holds these clients until the transaction ends. Everything that changes a client, or anything
 * under them, takes this first; id order keeps two takers from deadlocking. Returns how many exist.
 */
export async function lockClients(tx: Transaction, clientIds: string[]): Promise<number> {
  const {rows} = await tx.execute(
    sql`select from clients where id = any(${sql.param(clientIds)}::uuid[]) order by id for no key update`,
  );
  return rows.length;
}
