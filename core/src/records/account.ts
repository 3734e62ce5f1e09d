import {z} from 'zod';
import {isTimeZone} from '../calendar';
import {isCurrency} from './currencies';
import {currencySchema, idSchema, instantSchema, nameSchema, typedCodeSchema} from './primitives';
import {facilityExerciseSchema} from './program';

const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254, {abort: true})
  .refine(value => z.regexes.html5Email.test(value), 'not_an_email');
export const newPasswordSchema = z
  .string()
  .max(200)
  .refine(value => value.length >= MIN_PASSWORD_LENGTH, 'password_too_short');
export const passwordSchema = z.string().min(1).max(200);

export const signInSchema = z.object({email: emailSchema, password: passwordSchema});
export const signUpSchema = z.object({
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const resetRequestSchema = z.object({email: emailSchema});
export const resetSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema,
  password: newPasswordSchema,
});
export const refreshSchema = z.object({refreshToken: z.string().min(1).max(200)});

export const tokenPairSchema = z.object({accessToken: z.string(), refreshToken: z.string()});
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const roleSchema = z.enum(['admin', 'trainer', 'instructor', 'student']);
export type Role = z.infer<typeof roleSchema>;

export const newFacilitySchema = z.object({
  name: nameSchema,
  timeZone: z.string().trim().min(1).max(64).refine(isTimeZone, 'invalid'),
  currency: currencySchema.refine(isCurrency, 'invalid'),
});

// The zone and the currency are not looked up again on reading: an old phone may not know a new one.
export const facilitySchema = newFacilitySchema.extend({
  id: idSchema,
  timeZone: z.string(),
  currency: currencySchema,
  createdAt: instantSchema,
});
export type Facility = z.infer<typeof facilitySchema>;

export const profileSchema = z.object({
  id: idSchema,
  authId: idSchema,
  email: z.string(),
  facilityId: idSchema.nullable(),
  role: roleSchema,
  displayName: nameSchema,
  active: z.boolean(),
  hasJoinedClass: z.boolean(),
  deletionRequestedAt: instantSchema.nullable(),
});
export type UserProfile = z.infer<typeof profileSchema>;

export const meSchema = z.object({
  revision: z.string(),
  profile: profileSchema,
  facility: facilitySchema.nullable(),
  /** Names for the authors of past work. An author who is not here is a former trainer. */
  colleagues: z.array(profileSchema.pick({id: true, displayName: true})),
  exercises: z.array(facilityExerciseSchema),
});
export type Me = z.infer<typeof meSchema>;

export const INVITE_DAYS = 7;
export const INVITE_CODE_LENGTH = 8;

export const newInviteSchema = z.object({role: z.enum(['trainer', 'instructor'])});
export const inviteSchema = newInviteSchema.extend({code: z.string(), expiresAt: instantSchema});
export type Invite = z.infer<typeof inviteSchema>;
export const redeemInviteSchema = z.object({code: typedCodeSchema});
