import type {Unit} from '@plumbline/core';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {profiles} from '../auth/tables';
import {instant} from '../db/columns';

export const classes = pgTable(
  'classes',
  {
    id: uuid().primaryKey(),
    instructorId: uuid()
      .notNull()
      .references(() => profiles.id, {onDelete: 'cascade'}),
    name: text().notNull(),
    /** Never given out again, so a late submission cannot land in a newer class. */
    code: text().notNull().unique(),
    /** False once closed by hand. Expiry is worked out on reading. */
    open: boolean().notNull().default(true),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
    subjects: jsonb().$type<string[]>().notNull(),
    changes: integer().notNull().default(0),
  },
  table => [index('classes_instructor').on(table.instructorId)],
);

const inClass = {
  classId: uuid()
    .notNull()
    .references(() => classes.id, {onDelete: 'cascade'}),
};

export const classStudents = pgTable(
  'class_students',
  {
    ...inClass,
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, {onDelete: 'cascade'}),
  },
  table => [
    primaryKey({columns: [table.classId, table.profileId]}),
    index('class_students_profile').on(table.profileId),
  ],
);

export const classValues = pgTable(
  'class_values',
  {
    ...inClass,
    authorId: uuid()
      .notNull()
      .references(() => profiles.id, {onDelete: 'cascade'}),
    comparisonId: text().notNull(),
    subject: text().notNull(),
    key: text().notNull(),
    value: doublePrecision().notNull(),
    unit: text().$type<Unit>().notNull(),
    firstValue: doublePrecision().notNull(),
    attempts: integer().notNull().default(1),
    submittedAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.classId, table.authorId, table.comparisonId]}),
    index('class_values_author').on(table.authorId),
  ],
);
