import type {Area, Category} from '@plumbline/core';
import {boolean, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {facilities} from '../facilities/tables';

export const exercises = pgTable(
  'exercises',
  {
    id: uuid().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    category: text().$type<Category>().notNull(),
    targetRegion: text().$type<Area>().notNull(),
    instructions: text().notNull(),
    archived: boolean().notNull().default(false),
  },
  table => [index('exercises_facility').on(table.facilityId)],
);
