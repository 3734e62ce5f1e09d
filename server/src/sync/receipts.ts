import {DAY_MS, toInstant} from '@plumbline/core';
import {lt} from 'drizzle-orm';
import type {Transaction} from '../db/database';
import type {Services} from '../services';
import {receipts} from './tables';

const RECEIPT_MS = 90 * DAY_MS;

interface Claim {
  profileId: string;
  writeId: string;
  now: number;
  permanent?: boolean;
}

/**
 * False if this write has already taken effect. A copy of it that is still running makes this
 * wait, and a refusal rolls the receipt back with the rest.
 */
export async function claimReceipt(
  tx: Transaction,
  {profileId, writeId, now, permanent}: Claim,
): Promise<boolean> {
  const expiresAt = permanent ? null : toInstant(now + RECEIPT_MS);
  const {rowCount} = await tx
    .insert(receipts)
    .values({profileId, writeId, expiresAt})
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function sweepReceipts({db, clock}: Services): Promise<void> {
  await db.delete(receipts).where(lt(receipts.expiresAt, toInstant(clock.now())));
}
