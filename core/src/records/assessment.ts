import {z} from 'zod';
import {
  daySchema,
  idSchema,
  instantSchema,
  keySchema,
  regionSchema,
  sideSchema,
} from './primitives';

export const assessmentTypeSchema = z.enum([
  'posture',
  'dynamic',
  'fitness_general',
  'fitness_senior',
  'rom',
  'special',
]);
export type AssessmentType = z.infer<typeof assessmentTypeSchema>;

export const assessmentStatusSchema = z.enum(['draft', 'submitted', 'analysed', 'failed']);
export type AssessmentStatus = z.infer<typeof assessmentStatusSchema>;

export const dynamicTestSchema = z.enum(['squat', 'step_up', 'single_leg_squat']);
export type DynamicTest = z.infer<typeof dynamicTestSchema>;

const editable = {
  date: daySchema,
  /** The movement and the working side of a dynamic test. */
  dynamicTest: dynamicTestSchema.nullable(),
  side: sideSchema,
};

export const assessmentSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  /** The author; null once their account has been removed. */
  trainerId: idSchema.nullable(),
  type: assessmentTypeSchema,
  status: assessmentStatusSchema,
  createdAt: instantSchema,
  classId: idSchema.nullable(),
  ...editable,
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const newAssessmentSchema = z.strictObject({
  type: assessmentTypeSchema,
  date: editable.date.optional(),
  dynamicTest: editable.dynamicTest.default(null),
  side: editable.side.default('none'),
});

export const assessmentPatchSchema = z.strictObject(editable).partial();

export const GRADES = ['low', 'below', 'normal', 'good', 'high'] as const;
export const gradeSchema = z.enum(GRADES);
export type Grade = z.infer<typeof gradeSchema>;

export const unitSchema = z.enum(['deg', 'cm', 'kg', 'count', 's', 'm', 'bpm', 'percent']);
export type Unit = z.infer<typeof unitSchema>;

const figureSchema = z.number().min(-100_000).max(100_000);

export const measuredValueSchema = z.strictObject({
  value: figureSchema,
  unit: unitSchema,
  source: z.enum(['sensor', 'manual', 'landmarks']).default('manual'),
  mode: z.enum(['active', 'passive']).nullable().default(null),
  painful: z.boolean().default(false),
  /** The upper and the lower reading behind a value found by subtraction. */
  readings: z.array(figureSchema).length(2).nullable().default(null),
});

/** The norms and the grade are written by the rules, never by a caller. */
export const measurementSchema = z.object({
  key: keySchema,
  ...measuredValueSchema.shape,
  normLow: z.number().nullable(),
  normHigh: z.number().nullable(),
  grade: gradeSchema.nullable(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export function ungradedMeasurement(
  key: string,
  value: z.input<typeof measuredValueSchema>,
): Measurement {
  return {key, ...measuredValueSchema.parse(value), normLow: null, normHigh: null, grade: null};
}

export const specialTestValueSchema = z.strictObject({
  region: regionSchema,
  testName: keySchema,
  side: sideSchema.default('none'),
  result: z.enum(['pos', 'neg', 'not_done']),
  pain: z.int().min(0).max(10).default(0),
  /** The answer to a conditional test's referral question; null until it is given. */
  refers: z.boolean().nullable().default(null),
});

export const specialTestResultSchema = z.object({key: keySchema, ...specialTestValueSchema.shape});
export type SpecialTestResult = z.infer<typeof specialTestResultSchema>;

const fractionSchema = z.number().min(0).max(1);

export const landmarkSchema = z.object({name: keySchema, x: fractionSchema, y: fractionSchema});
export type Landmark = z.infer<typeof landmarkSchema>;

/** One picture's points are one value with their frame: half of each of two edits would be neither. */
export const landmarksValueSchema = z.strictObject({
  points: z.array(landmarkSchema).max(32),
  frameMs: z.int().min(0).max(60_000).nullable().default(null),
  straightenDeg: z.number().min(-45).max(45).default(0),
});

/** Its key is the media item's id. */
export const landmarkSetSchema = z.object({key: keySchema, ...landmarksValueSchema.shape});
export type LandmarkSet = z.infer<typeof landmarkSetSchema>;

/** Sorts by the assessment's own date, since paper results can be entered later. */
export function newestFirst(a: Assessment, b: Assessment): number {
  for (const field of ['date', 'createdAt', 'id'] as const) {
    if (a[field] !== b[field]) return a[field] < b[field] ? 1 : -1;
  }
  return 0;
}
