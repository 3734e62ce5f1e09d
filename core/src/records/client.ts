import {z} from 'zod';
import {addDays, ageOn, type Day} from '../calendar';
import {
  daySchema,
  idSchema,
  instantSchema,
  nameSchema,
  notesSchema,
  textSchema,
} from './primitives';
import type {FieldProblems} from './refusal';

export const ADULT_AGE = 18;
/** How long a deleted client, or an account whose removal was asked for, can be brought back. */
export const RETENTION_DAYS = 30;

export const sexSchema = z.enum(['M', 'F', 'other']);
export type Sex = z.infer<typeof sexSchema>;

export const clientStatusSchema = z.enum(['active', 'lapsed', 'deleted']);
export type ClientStatus = z.infer<typeof clientStatusSchema>;

const editable = {
  name: nameSchema,
  birthDate: daySchema,
  sex: sexSchema.nullable(),
  /** The fitness table that the trainer chose for a client whose sex names neither. */
  referenceSex: z.enum(['M', 'F']).nullable(),
  phone: textSchema(40).nullable(),
  chartNotes: notesSchema,
  consent: z.literal(true),
  guardianName: nameSchema.nullable(),
  firstRegisteredAt: daySchema,
};

export const clientSchema = z.object({
  id: idSchema,
  facilityId: idSchema,
  trainerId: idSchema,
  ...editable,
  consentAt: instantSchema,
  deletedAt: instantSchema.nullable(),
  /** Names the deletion, so that a late restore cannot undo a newer one. */
  deletionId: idSchema.nullable(),
});
export type Client = z.infer<typeof clientSchema>;

export const newClientSchema = z.strictObject({
  ...editable,
  sex: editable.sex.default(null),
  referenceSex: editable.referenceSex.default(null),
  phone: editable.phone.default(null),
  chartNotes: editable.chartNotes.default(''),
  guardianName: editable.guardianName.default(null),
  firstRegisteredAt: editable.firstRegisteredAt.optional(),
});

export const clientPatchSchema = z.strictObject(editable).partial();

export function clientProblems(
  client: Pick<Client, 'birthDate' | 'firstRegisteredAt' | 'guardianName'>,
  today: Day,
): FieldProblems {
  const problems: FieldProblems = {};
  // A day's slack, because the phone that preset this date may run ahead of the server.
  if (client.firstRegisteredAt > addDays(today, 1)) problems.firstRegisteredAt = 'in_the_future';
  if (client.birthDate > today) return {birthDate: 'in_the_future', ...problems};
  if (client.firstRegisteredAt < client.birthDate) problems.firstRegisteredAt = 'before_birth';
  if (ageOn(client.birthDate, today) < ADULT_AGE && !client.guardianName)
    problems.guardianName = 'required';
  return problems;
}
