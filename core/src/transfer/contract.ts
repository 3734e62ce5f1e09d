import {z} from 'zod';
import {daySchema, newClientSchema} from '../records';
import {dayOrderSchema} from '../typedInput';

export const IMPORT_LIMITS = {megabytes: 5, rows: 20_000, columns: 100};
export const MAX_IMPORT_BYTES = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** In the order in which a row's problems are reported. */
export const IMPORT_FIELDS = [
  'name',
  'surname',
  'birthDate',
  'sex',
  'phone',
  'firstRegisteredAt',
  'guardianName',
  'chartNotes',
] as const;
const importFieldSchema = z.enum(IMPORT_FIELDS);
export type ImportField = z.infer<typeof importFieldSchema>;

export const NO_COLUMN = -1;
const columnSchema = z.coerce.number().int().min(NO_COLUMN).lt(IMPORT_LIMITS.columns);

/** What Excel saves plain CSV as on Korean and on Western computers, and the default. */
export const IMPORT_ENCODINGS = ['euc-kr', 'windows-1252', 'utf-8'] as const;

/** The trainer's corrections and answers. A field's name gives the column to read it from, counted from 0. */
export const importChoicesSchema = z
  .strictObject({
    ...(Object.fromEntries(IMPORT_FIELDS.map(field => [field, columnSchema])) as Record<
      ImportField,
      typeof columnSchema
    >),
    dayOrder: dayOrderSchema,
    encoding: z.enum(IMPORT_ENCODINGS),
  })
  .partial();
export type ImportChoices = z.infer<typeof importChoicesSchema>;

const importRowSchema = z.discriminatedUnion('outcome', [
  z.object({
    line: z.int(),
    /** `known` and `deleted` match a stored client; `repeated` matches an earlier row. */
    outcome: z.enum(['new', 'known', 'deleted', 'repeated']),
    client: newClientSchema,
  }),
  z.object({
    line: z.int(),
    outcome: z.literal('problem'),
    name: z.string(),
    field: importFieldSchema,
    problem: z.string(),
    value: z.string(),
  }),
]);
export type ImportRow = z.infer<typeof importRowSchema>;

export const importPlanSchema = z.object({
  /** Each column's heading, or its first value if it has none. */
  headings: z.array(z.string()),
  columns: z.record(importFieldSchema, z.int()),
  /** The columns that hold something and are not read. */
  unusedColumns: z.array(z.int()),
  /** Whether some letters were lost in decoding, which another `encoding` may cure. */
  garbled: z.boolean(),
  /** Set when the file does not settle its date order: one of its dates, and each way to read it. */
  dayQuestion: z
    .object({
      value: z.string(),
      readings: z.array(z.object({order: dayOrderSchema, day: daySchema.nullable()})),
    })
    .nullable(),
  rows: z.array(importRowSchema),
});
export type ImportPlan = z.infer<typeof importPlanSchema>;

export const importResultSchema = z.object({added: z.int()});

export const EXPORT_TABLES = [
  'clients',
  'payments',
  'measurements',
  'bookings',
  'injuries',
] as const;
export type ExportTable = (typeof EXPORT_TABLES)[number];
