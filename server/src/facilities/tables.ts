import type {Invite} from '@plumbline/core';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';

export const facilities = pgTable('facilities', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  timeZone: text().notNull(),
  currency: text().notNull(),
  createdAt: instant().notNull(),
  /** Replaced when the facility's staff or exercises change, so that phones fetch `GET /me` again. */
  revision: uuid().notNull().defaultRandom(),
});

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, {onDelete: 'cascade'}),
    role: text().$type<Invite['role']>().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [index('invites_facility').on(table.facilityId)],
);
