import {z} from 'zod';
import {
  assessmentSchema,
  landmarkSetSchema,
  measurementSchema,
  specialTestResultSchema,
} from './assessment';
import {clientSchema} from './client';
import {reviewSchema, ruleFindingSchema, trainerFindingSchema} from './finding';
import {mediaItemSchema} from './media';
import {bookingSchema, injurySchema, paymentSchema} from './practice';
import {idSchema} from './primitives';
import {programItemSchema, programSchema} from './program';

export const assessmentBodySchema = z.object({
  measurements: z.array(measurementSchema),
  specialTests: z.array(specialTestResultSchema),
  landmarks: z.array(landmarkSetSchema),
  reviews: z.array(reviewSchema),
  /** What the rules found when the assessment was last analysed. */
  ruleFindings: z.array(ruleFindingSchema),
});
export type AssessmentBody = z.infer<typeof assessmentBodySchema>;

export const EMPTY_BODY: AssessmentBody = {
  measurements: [],
  specialTests: [],
  landmarks: [],
  reviews: [],
  ruleFindings: [],
};

/** A client and their records, short of the assessments' contents. Every list is in id order. */
export const chartSchema = z.object({
  client: clientSchema,
  assessments: z.array(assessmentSchema),
  findings: z.array(trainerFindingSchema),
  media: z.array(mediaItemSchema),
  programs: z.array(programSchema),
  bookings: z.array(bookingSchema),
  payments: z.array(paymentSchema),
  injuries: z.array(injurySchema),
  /** The program suggested at the last analysis. */
  suggestion: z.array(programItemSchema),
});
export type Chart = z.infer<typeof chartSchema>;

/** A chart with its assessments' contents, by assessment id. */
export const bundleSchema = chartSchema.extend({
  bodies: z.record(z.string(), assessmentBodySchema),
});
export type Bundle = z.infer<typeof bundleSchema>;

export const servedBundleSchema = bundleSchema.extend({
  revision: z.string(),
  serverTime: z.number(),
});
export type ServedBundle = z.infer<typeof servedBundleSchema>;

export const MAX_BUNDLES_PER_REQUEST = 25;
export const MAX_PINNED_CLIENTS = 100;

export const revisionIndexSchema = z.object({
  digest: z.string(),
  me: z.string(),
  /** `weight` counts the client's assessments, by which a phone sizes its batches. */
  clients: z.array(z.object({id: idSchema, revision: z.string(), weight: z.int()})),
});
export type RevisionIndex = z.infer<typeof revisionIndexSchema>;

export function bodyOf(bundle: Bundle, assessmentId: string): AssessmentBody {
  return bundle.bodies[assessmentId] ?? EMPTY_BODY;
}

/** With no value, picture or finding of the trainer's, an assessment gives analysis nothing to work on. */
export function isBlankAssessment(bundle: Bundle, assessmentId: string): boolean {
  const {measurements, specialTests} = bodyOf(bundle, assessmentId);
  return (
    measurements.length === 0 &&
    specialTests.every(({result}) => result === 'not_done') &&
    [...bundle.media, ...bundle.findings].every(record => record.assessmentId !== assessmentId)
  );
}
