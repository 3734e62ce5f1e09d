import type {Role} from '@plumbline/core';
import {bigint, boolean, index, integer, pgTable, text, uuid, varchar} from 'drizzle-orm/pg-core';
import {instant} from '../db/columns';
import {facilities} from '../facilities/tables';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  resetCodeHash: text(),
  resetExpiresAt: instant(),
});

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey(),
    authId: uuid()
      .notNull()
      .unique('profiles_account')
      .references(() => accounts.id, {onDelete: 'cascade'}),
    facilityId: uuid().references(() => facilities.id),
    role: text().$type<Role>().notNull().default('student'),
    displayName: text().notNull(),
    active: boolean().notNull().default(true),
    hasJoinedClass: boolean().notNull().default(false),
    deletionRequestedAt: instant(),
    lastActiveAt: instant(),
  },
  table => [index('profiles_facility').on(table.facilityId)],
);

/** One sign-in on one device: the family of its refresh tokens. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, {onDelete: 'cascade'}),
    expiresAt: instant().notNull(),
  },
  table => [index('sessions_profile').on(table.profileId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, {onDelete: 'cascade'}),
    used: boolean().notNull().default(false),
    retiredAt: instant(),
  },
  table => [index('refresh_tokens_session').on(table.sessionId)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({length: 255}).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
});
