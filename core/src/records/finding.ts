import {z} from 'zod';
import {
  areaSchema,
  daySchema,
  idSchema,
  keySchema,
  severitySchema,
  sideSchema,
  textSchema,
} from './primitives';

const descriptionSchema = textSchema(500).min(1);

const editable = {
  region: areaSchema,
  side: sideSchema,
  severity: severitySchema,
  description: descriptionSchema,
};

export const trainerFindingSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  assessmentId: idSchema,
  source: z.literal('trainer'),
  ...editable,
});
export type TrainerFinding = z.infer<typeof trainerFindingSchema>;

export const newFindingSchema = z.strictObject({
  assessmentId: idSchema,
  ...editable,
  side: sideSchema.default('none'),
});
export const findingPatchSchema = z.strictObject(editable).partial();

export const ruleFindingSchema = z.object({
  id: z.string(),
  assessmentId: idSchema,
  source: z.literal('rule'),
  ...editable,
  code: keySchema,
  /** What was measured. A newer assessment that covers the same topic supersedes this finding. */
  topic: keySchema,
  figures: z.record(z.string(), z.union([z.number(), z.string(), z.boolean()])),
  rulesVersion: z.int(),
});
export type RuleFinding = z.infer<typeof ruleFindingSchema>;

export type Finding = RuleFinding | TrainerFinding;

/** The trainer's word on a rule finding. It is void once the rules find worse than `severitySeen`. */
export const reviewValueSchema = z.strictObject({
  severitySeen: severitySchema,
  dismissed: z.boolean().default(false),
  severity: severitySchema.nullable().default(null),
  description: descriptionSchema.nullable().default(null),
  clearedOn: daySchema.nullable().default(null),
  clearanceNote: textSchema(500).default(''),
});

export const reviewSchema = z.object({key: keySchema, ...reviewValueSchema.shape});
export type Review = z.infer<typeof reviewSchema>;

/** Identifies a rule finding within its assessment, and keys its review. */
export function findingKey({code, side}: Pick<RuleFinding, 'code' | 'side'>): string {
  return `${code}:${side}`;
}
