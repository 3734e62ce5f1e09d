import type * as core from '@plumbline/core';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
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
import {facilities} from '../facilities/tables';

// Each table has a column for every field of its record in core, under the same name.

export const clients = pgTable(
  'clients',
  {
    id: uuid().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    trainerId: uuid()
      .notNull()
      .references(() => profiles.id),
    name: text().notNull(),
    birthDate: date().notNull(),
    sex: text().$type<core.Sex>(),
    referenceSex: text().$type<'M' | 'F'>(),
    phone: text(),
    chartNotes: text().notNull(),
    consent: boolean().$type<true>().notNull(),
    consentAt: instant().notNull(),
    guardianName: text(),
    firstRegisteredAt: date().notNull(),
    deletedAt: instant(),
    deletionId: uuid(),
    suggestion: jsonb().$type<core.ProgramItem[]>().notNull(),

    // Derived by core at every write, so that lists and statistics repeat no rule in SQL.
    revision: uuid().notNull(),
    assessmentCount: integer().notNull(),
    searchText: text().notNull(),
    sortName: text().notNull(),
    sessionsLeft: integer().notNull(),
    lapsesOn: date().notNull(),
    firstPackageEndsOn: date(),
    renewed: boolean().notNull(),
    activeDays: date().array().notNull(),
    bookingCodes: integer().array().notNull(),
    derivedInZone: text().notNull(),
  },
  table => [
    index('clients_trainer').on(table.trainerId),
    index('clients_facility').on(table.facilityId),
    index('clients_trainer_by_name')
      .on(table.trainerId, table.sortName, table.id)
      .where(sql`deleted_at is null`),
    index('clients_facility_by_name')
      .on(table.facilityId, table.sortName, table.id)
      .where(sql`deleted_at is null`),
    index('clients_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

const underClient = {
  id: uuid().primaryKey(),
  clientId: uuid()
    .notNull()
    .references(() => clients.id, {onDelete: 'cascade'}),
};

const byTrainer = {trainerId: uuid().references(() => profiles.id, {onDelete: 'set null'})};

export const assessments = pgTable(
  'assessments',
  {
    ...underClient,
    ...byTrainer,
    type: text().$type<core.AssessmentType>().notNull(),
    status: text().$type<core.AssessmentStatus>().notNull(),
    createdAt: instant().notNull(),
    classId: uuid(),
    date: date().notNull(),
    dynamicTest: text().$type<core.DynamicTest>(),
    side: text().$type<core.Side>().notNull(),
  },
  table => [
    index('assessments_client').on(table.clientId),
    index('assessments_trainer_date').on(table.trainerId, table.date),
  ],
);

const underAssessment = {
  assessmentId: uuid()
    .notNull()
    .references(() => assessments.id, {onDelete: 'cascade'}),
};
const keyedValue = {...underAssessment, key: text().notNull()};

export const measurements = pgTable(
  'measurements',
  {
    ...keyedValue,
    value: doublePrecision().notNull(),
    unit: text().$type<core.Unit>().notNull(),
    source: text().$type<core.Measurement['source']>().notNull(),
    mode: text().$type<core.Measurement['mode']>(),
    painful: boolean().notNull(),
    readings: jsonb().$type<number[]>(),
    normLow: doublePrecision(),
    normHigh: doublePrecision(),
    grade: text().$type<core.Grade>(),
  },
  table => [primaryKey({columns: [table.assessmentId, table.key]})],
);

export const specialTests = pgTable(
  'special_tests',
  {
    ...keyedValue,
    region: text().$type<core.Region>().notNull(),
    testName: text().notNull(),
    side: text().$type<core.Side>().notNull(),
    result: text().$type<core.SpecialTestResult['result']>().notNull(),
    pain: integer().notNull(),
    refers: boolean(),
  },
  table => [primaryKey({columns: [table.assessmentId, table.key]})],
);

export const landmarks = pgTable(
  'landmarks',
  {
    ...keyedValue,
    points: jsonb().$type<core.Landmark[]>().notNull(),
    frameMs: integer(),
    straightenDeg: doublePrecision().notNull(),
  },
  table => [primaryKey({columns: [table.assessmentId, table.key]})],
);

export const reviews = pgTable(
  'reviews',
  {
    ...keyedValue,
    severitySeen: text().$type<core.Severity>().notNull(),
    dismissed: boolean().notNull(),
    severity: text().$type<core.Severity>(),
    description: text(),
    clearedOn: date(),
    clearanceNote: text().notNull(),
  },
  table => [primaryKey({columns: [table.assessmentId, table.key]})],
);

const finding = {
  ...underAssessment,
  source: text().$type<core.Finding['source']>().notNull(),
  region: text().$type<core.Area>().notNull(),
  side: text().$type<core.Side>().notNull(),
  severity: text().$type<core.Severity>().notNull(),
  description: text().notNull(),
};

export const findings = pgTable('findings', {...underClient, ...finding}, table => [
  index('findings_client').on(table.clientId),
  index('findings_assessment').on(table.assessmentId),
]);

export const ruleFindings = pgTable(
  'rule_findings',
  {
    id: text().notNull(),
    ...finding,
    code: text().notNull(),
    topic: text().notNull(),
    figures: jsonb().$type<core.RuleFinding['figures']>().notNull(),
    rulesVersion: integer().notNull(),
  },
  table => [primaryKey({columns: [table.assessmentId, table.id]})],
);

export const media = pgTable(
  'media',
  {
    ...underClient,
    assessmentId: uuid().references(() => assessments.id, {onDelete: 'cascade'}),
    kind: text().$type<core.MediaItem['kind']>().notNull(),
    view: text().$type<core.MediaView>(),
    width: integer().notNull(),
    height: integer().notNull(),
    durationMs: integer(),
    page: integer(),
    createdAt: instant().notNull(),
    storagePath: text().notNull(),
    uploaded: boolean().notNull(),
  },
  table => [
    index('media_client').on(table.clientId),
    index('media_assessment').on(table.assessmentId),
  ],
);

export const programs = pgTable(
  'programs',
  {
    ...underClient,
    createdAt: instant().notNull(),
    items: jsonb().$type<core.ProgramItem[]>().notNull(),
    declined: jsonb().$type<string[]>().notNull(),
  },
  table => [index('programs_client').on(table.clientId)],
);

export const bookings = pgTable(
  'bookings',
  {
    ...underClient,
    ...byTrainer,
    start: instant().notNull(),
    durationMin: integer().notNull(),
    attendance: text().$type<core.Attendance>().notNull(),
    seriesId: uuid(),
  },
  table => [
    index('bookings_client').on(table.clientId),
    index('bookings_trainer_start').on(table.trainerId, table.start),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...underClient,
    createdAt: instant().notNull(),
    amount: bigint({mode: 'number'}).notNull(),
    currency: text().notNull(),
    date: date().notNull(),
    sessions: integer().notNull(),
    method: text().notNull(),
  },
  table => [index('payments_client').on(table.clientId)],
);

export const injuries = pgTable(
  'injuries',
  {
    ...underClient,
    region: text().$type<core.Region>().notNull(),
    side: text().$type<core.Side>().notNull(),
    onset: date().notNull(),
    recovered: date(),
    notes: text().notNull(),
  },
  table => [index('injuries_client').on(table.clientId)],
);
