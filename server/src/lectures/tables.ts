import {date, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {facilities} from '../facilities/tables';

export const lectures = pgTable(
  'lectures',
  {
    id: uuid().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, {onDelete: 'cascade'}),
    title: text().notNull(),
    date: date().notNull(),
    linkText: text().notNull(),
    url: text().notNull(),
  },
  table => [index('lectures_facility').on(table.facilityId)],
);
