import {z} from 'zod';
import {
  areaSchema,
  idSchema,
  instantSchema,
  keySchema,
  nameSchema,
  sideSchema,
  textSchema,
} from './primitives';

export const CATEGORIES = ['posture', 'stretch', 'strength'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const programItemSchema = z.object({
  exerciseId: keySchema,
  category: categorySchema,
  sets: z.int().min(1).max(20),
  reps: z.int().min(1).max(200).nullable().default(null),
  holdSec: z.int().min(1).max(3600).nullable().default(null),
  side: sideSchema.default('none'),
  daysPerWeek: z.int().min(1).max(7).default(3),
  note: textSchema(500).default(''),
});
export type ProgramItem = z.infer<typeof programItemSchema>;

const editable = {items: z.array(programItemSchema).max(60)};

export const programSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  createdAt: instantSchema,
  ...editable,
});
export type Program = z.infer<typeof programSchema>;

export const newProgramSchema = z.strictObject(editable);
export const programPatchSchema = newProgramSchema.partial();

export const facilityExerciseSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: categorySchema,
  targetRegion: areaSchema,
  instructions: textSchema(2000),
  archived: z.boolean(),
});
export type FacilityExercise = z.infer<typeof facilityExerciseSchema>;
