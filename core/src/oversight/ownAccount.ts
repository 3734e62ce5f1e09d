import {z} from 'zod';
import {DAY_MS, toInstant, type Instant} from '../calendar';
import {
  RETENTION_DAYS,
  idSchema,
  instantSchema,
  nameSchema,
  newFacilitySchema,
  newPasswordSchema,
  passwordSchema,
} from '../records';

export const profilePatchSchema = z.strictObject({displayName: nameSchema});

export const passwordChangeSchema = z.strictObject({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const facilityPatchSchema = z.strictObject(newFacilitySchema.shape).partial();
export type FacilityPatch = z.infer<typeof facilityPatchSchema>;

export const deletionRequestSchema = z.strictObject({
  password: passwordSchema,
  successorId: idSchema.nullish(),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const pendingDeletionSchema = z.object({requestedAt: instantSchema, dueAt: instantSchema});

/** An hour short of the 30 days, so that an hourly sweep finishes within them. */
export const ACCOUNT_REMOVAL_MS = RETENTION_DAYS * DAY_MS - 3_600_000;

export function removalDueAt(requestedAt: Instant | number): Instant {
  return toInstant(new Date(requestedAt).getTime() + ACCOUNT_REMOVAL_MS);
}
