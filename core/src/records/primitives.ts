import {z} from 'zod';

export const idSchema = z.uuid().toLowerCase();

const isPlausibleDate = (value: string): boolean => value >= '1900' && value < '2200';

export const daySchema = z.iso.date({abort: true}).refine(isPlausibleDate, 'out_of_range');

export const instantSchema = z.iso
  .datetime({offset: true, abort: true})
  .refine(isPlausibleDate, {error: 'out_of_range', abort: true})
  .overwrite(value => new Date(value).toISOString());

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(value => !UNSTORABLE.test(value), 'invalid');
}

export const nameSchema = textSchema(100).min(1);
export const notesSchema = textSchema(10_000);

/** A natural key or a finding code, such as `shoulder.flexion.L`. */
export const keySchema = z.string().regex(/^[a-z0-9][\w.:-]{0,119}$/i);

/** An invite, class or reset code as people type it. */
export const typedCodeSchema = textSchema(32).min(1).toUpperCase();

export const REGIONS = [
  'neck',
  'shoulder',
  'elbow',
  'wrist',
  'thoracic',
  'lumbar',
  'pelvis',
  'knee',
  'ankle',
] as const;
export const regionSchema = z.enum(REGIONS);
export type Region = z.infer<typeof regionSchema>;

/** Where a finding or an exercise applies: a region, or fitness in general. */
export const areaSchema = z.enum([...REGIONS, 'general']);
export type Area = z.infer<typeof areaSchema>;

/** Always the client's own left and right. */
export const sideSchema = z.enum(['L', 'R', 'both', 'none']);
export type Side = z.infer<typeof sideSchema>;

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);
