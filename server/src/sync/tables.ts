import type {FieldStamps} from '@plumbline/core';
import {boolean, index, jsonb, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';
import {profiles} from '../auth/tables';
import {instant} from '../db/columns';
import {clients} from '../records/tables';

/** A record's field stamps, and the mark that keeps it deleted once its row is gone. */
export const recordMarks = pgTable(
  'record_marks',
  {
    recordId: uuid().notNull(),
    clientId: uuid()
      .notNull()
      .references(() => clients.id, {onDelete: 'cascade'}),
    stamps: jsonb().$type<FieldStamps>().notNull(),
    deleted: boolean().notNull(),
  },
  table => [
    primaryKey({columns: [table.recordId, table.clientId]}),
    index('record_marks_client').on(table.clientId),
  ],
);

/** One row for each write that took effect, so that sending it again changes nothing. */
export const receipts = pgTable(
  'receipts',
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, {onDelete: 'cascade'}),
    writeId: uuid().notNull(),
    /** Null for a client's create, delete and restore: those outlive the purge, so nothing revives. */
    expiresAt: instant(),
  },
  table => [
    primaryKey({columns: [table.profileId, table.writeId]}),
    index('receipts_expiry').on(table.expiresAt),
  ],
);
