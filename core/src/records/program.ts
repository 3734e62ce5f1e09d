import {z} from 'zod';
import {ruleFindingSchema, trainerFindingSchema} from './finding';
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

/** A copy of a finding, so that a program still says why after the finding has gone. */
export const programReasonSchema = z.discriminatedUnion('source', [
  trainerFindingSchema,
  // The original is the rules' own output, but a copy arrives from a phone.
  ruleFindingSchema.extend({
    id: textSchema(200),
    figures: z.record(keySchema, z.union([z.number(), textSchema(200), z.boolean()])),
  }),
]);

export const MAX_PROGRAM_ITEMS = 60;
export const MAX_ITEM_REASONS = 2;

export const programItemSchema = z.object({
  exerciseId: keySchema,
  category: categorySchema,
  sets: z.int().min(1).max(20),
  reps: z.int().min(1).max(200).nullable().default(null),
  holdSec: z.int().min(1).max(3600).nullable().default(null),
  side: sideSchema.default('none'),
  daysPerWeek: z.int().min(1).max(7).default(3),
  note: textSchema(500).default(''),
  reasons: z.array(programReasonSchema).max(MAX_ITEM_REASONS).default([]),
});
export type ProgramItem = z.infer<typeof programItemSchema>;

const editable = {
  items: z.array(programItemSchema).max(MAX_PROGRAM_ITEMS),
  /** The keys of suggested changes that the trainer turned down, which are not offered again. */
  declined: z.array(textSchema(300)).max(2 * MAX_PROGRAM_ITEMS),
};
const withDefaults = {...editable, declined: editable.declined.default([])};

export const programSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  createdAt: instantSchema,
  ...withDefaults,
});
export type Program = z.infer<typeof programSchema>;

export const newProgramSchema = z.strictObject(withDefaults);
export const programPatchSchema = z.strictObject(editable).partial();

/** Every phone of a facility holds all of them, archived ones included. */
export const MAX_FACILITY_EXERCISES = 500;

const exerciseFields = {
  name: nameSchema,
  category: categorySchema,
  targetRegion: areaSchema,
  instructions: textSchema(2000),
};

export const facilityExerciseSchema = z.object({
  id: idSchema,
  ...exerciseFields,
  archived: z.boolean(),
});
export type FacilityExercise = z.infer<typeof facilityExerciseSchema>;

export const newExerciseSchema = z.strictObject({id: idSchema.optional(), ...exerciseFields});
export type NewExercise = z.infer<typeof newExerciseSchema>;

export const exercisePatchSchema = z
  .strictObject({...exerciseFields, archived: z.boolean()})
  .partial();
export type ExercisePatch = z.infer<typeof exercisePatchSchema>;
