import {z} from 'zod';
import type {Day} from '../calendar';
import {
  currencySchema,
  daySchema,
  idSchema,
  instantSchema,
  notesSchema,
  regionSchema,
  sideSchema,
  textSchema,
} from './primitives';
import type {FieldProblems} from './refusal';

const underClient = {id: idSchema, clientId: idSchema};

export const attendanceSchema = z.enum(['booked', 'attended', 'no_show', 'cancelled']);
export type Attendance = z.infer<typeof attendanceSchema>;

const booking = {
  start: instantSchema,
  durationMin: z.int().min(5).max(720),
  attendance: attendanceSchema,
};

export const newBookingSchema = z.strictObject({
  ...booking,
  attendance: attendanceSchema.default('booked'),
  /** Shared by the bookings of one weekly series. */
  seriesId: idSchema.nullable().default(null),
});
export const bookingPatchSchema = z.strictObject(booking).partial();
export const bookingSchema = z.object({
  ...underClient,
  trainerId: idSchema.nullable(),
  ...newBookingSchema.shape,
});
export type Booking = z.infer<typeof bookingSchema>;

/** The methods that the app offers and translates. */
export const PAYMENT_METHODS = ['card', 'cash', 'transfer', 'other'];

export const newPaymentSchema = z.strictObject({
  /** In the currency's minor unit: cents, or whole won. */
  amount: z.int().min(0).max(1e12),
  currency: currencySchema,
  date: daySchema,
  sessions: z.int().min(0).max(1000),
  method: textSchema(40).min(1),
});
export const paymentPatchSchema = newPaymentSchema.partial();
export const paymentSchema = z.object({
  ...underClient,
  createdAt: instantSchema,
  ...newPaymentSchema.shape,
});
export type Payment = z.infer<typeof paymentSchema>;

const injury = {
  region: regionSchema,
  side: sideSchema,
  onset: daySchema,
  recovered: daySchema.nullable(),
  notes: notesSchema,
};

export const newInjurySchema = z.strictObject({
  ...injury,
  recovered: injury.recovered.default(null),
  notes: injury.notes.default(''),
});
export const injuryPatchSchema = z.strictObject(injury).partial();
export const injurySchema = z.object({...underClient, ...injury});
export type Injury = z.infer<typeof injurySchema>;

export function injuryProblems({
  onset,
  recovered,
}: Pick<Injury, 'onset' | 'recovered'>): FieldProblems {
  return recovered !== null && recovered < onset ? {recovered: 'before_onset'} : {};
}

/**
 * Catches a mistyped year in a form. The server does not refuse such dates, because a phone whose
 * clock runs ahead would then lose its queued work.
 */
export function checkNotInFuture<Field extends string>(
  today: Day,
  ...fields: Field[]
): z.core.CheckFn<Record<Field, Day | null>> {
  return ({value, issues}) => {
    for (const field of fields.filter(name => (value[name] ?? today) > today))
      issues.push({code: 'custom', message: 'in_the_future', path: [field], input: value[field]});
  };
}
