import {z} from 'zod';
import {postureMetricOf} from '../posture/rules';
import {
  idSchema,
  instantSchema,
  keySchema,
  textSchema,
  unitSchema,
  type FieldProblems,
  type Measurement,
} from '../records';
import {romValueProblems} from '../rom/rules';

export const CLASS_CODE_LENGTH = 6;
export const CLASS_DURATION_MS = 4 * 3_600_000;
export const CLASS_LIMITS = {students: 200, subjects: 50, valuesEach: 200};

export const practiceSubjectSchema = textSchema(60);
export const classSubjectsSchema = z.strictObject({
  subjects: z.array(practiceSubjectSchema.min(1)).max(CLASS_LIMITS.subjects),
});
export const newClassSchema = z.strictObject({
  /** Sending the same id again gives the same class. */
  id: idSchema.optional(),
  name: textSchema(100).default(''),
  subjects: classSubjectsSchema.shape.subjects.default([]),
});

export const classSessionSchema = z.object({
  id: idSchema,
  instructorId: idSchema,
  instructorName: z.string(),
  name: z.string(),
  code: z.string(),
  /** False once closed or expired, by the server's clock. */
  open: z.boolean(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
  subjects: z.array(z.string()),
  studentCount: z.int(),
});
export type ClassSession = z.infer<typeof classSessionSchema>;

export const classSubmissionSchema = z.strictObject({
  subject: practiceSubjectSchema.default(''),
  key: keySchema,
  value: z.number(),
  unit: unitSchema.default('deg'),
});
export type ClassSubmission = z.infer<typeof classSubmissionSchema>;

/** One person's latest value for one measurement of one subject. The instructor's is the reference. */
export const classValueSchema = z.object({
  ...classSubmissionSchema.shape,
  authorId: idSchema,
  submittedAt: instantSchema,
  attempts: z.int(),
  /** Taken before the student could see the reference. */
  firstValue: z.number(),
});
export type ClassValue = z.infer<typeof classValueSchema>;

export const classBoardSchema = z.object({
  revision: z.string(),
  serverTime: z.number(),
  session: classSessionSchema,
  students: z.array(z.object({id: idSchema, name: z.string()})),
  submissions: z.array(classValueSchema),
});
export type ClassBoard = z.infer<typeof classBoardSchema>;
export type ClassStudent = ClassBoard['students'][number];

export function isClassOpen(
  {open, expiresAt}: Pick<ClassSession, 'open' | 'expiresAt'>,
  now: number,
): boolean {
  return open && now < Date.parse(expiresAt);
}

export function classSubmissionProblems(
  measured: Pick<Measurement, 'key' | 'value' | 'unit'>,
): FieldProblems {
  const metric = postureMetricOf(measured.key);
  if (!metric) return romValueProblems(measured);
  const [unit, most] = metric === 'forward_head' ? ['percent', 100] : ['deg', 90];
  if (measured.unit !== unit) return {unit: 'invalid'};
  return Math.abs(measured.value) > most ? {value: 'out_of_range'} : {};
}
