import {z} from 'zod';
import {daysBetween} from '../calendar';
import {attendanceSchema, daySchema, idSchema, regionSchema, sexSchema} from '../records';

/** Ten years. */
export const MAX_PERIOD_DAYS = 3653;
/** The youngest age in each band. */
export const STATS_AGE_BANDS = [0, 20, 30, 40, 50, 60, 70];

export const statsQuerySchema = z
  .object({from: daySchema, to: daySchema, trainerId: idSchema.optional()})
  .refine(({from, to}) => from <= to, {path: ['to'], error: 'before_start'})
  .refine(({from, to}) => daysBetween(from, to) < MAX_PERIOD_DAYS, {
    path: ['to'],
    error: 'period_too_long',
  });
export type StatsQuery = z.infer<typeof statsQuerySchema>;

const day = z.string();
const count = z.int();
const periodSchema = z.object({from: day, to: day});
const attendanceCountsSchema = z.record(attendanceSchema, count);
export type AttendanceCounts = z.infer<typeof attendanceCountsSchema>;

/** The counts behind the headline figures of one period. */
const headlinesSchema = z.object({
  period: periodSchema,
  newRegistrations: count,
  activeMembers: count,
  reRegistration: z.object({renewed: count, ended: count}),
  recovery: z.object({injuries: count, totalDays: count}),
  attendance: attendanceCountsSchema,
  sales: z.array(z.object({currency: z.string(), amount: z.number(), payments: count})),
});
export type Headlines = z.infer<typeof headlinesSchema>;

/** Lists by day are in date order, and leave out the days on which nothing happened. */
export const statsSchema = z.object({
  current: headlinesSchema,
  previous: headlinesSchema,
  registrationsByDay: z.array(z.object({day, count})),
  attendanceByDay: z.array(z.object({day, counts: attendanceCountsSchema})),
  salesByDay: z.array(z.object({day, currency: z.string(), amount: z.number()})),
  activeByYear: z.array(z.object({year: count, count})),
  genders: z.array(z.object({sex: sexSchema.nullable(), count})),
  ages: z.array(z.object({fromAge: count, count})),
  injurySites: z.array(z.object({region: regionSchema, count})),
  recoveryBySite: z.array(z.object({region: regionSchema, injuries: count, totalDays: count})),
});
export type Stats = z.infer<typeof statsSchema>;

const ratio = (part: number, whole: number): number | null => (whole === 0 ? null : part / whole);

/** Null when no first package ended. */
export function reRegistrationPercent({
  renewed,
  ended,
}: Headlines['reRegistration']): number | null {
  return ratio(100 * renewed, ended);
}

export function meanRecoveryDays({injuries, totalDays}: Headlines['recovery']): number | null {
  return ratio(totalDays, injuries);
}

/** Of the sessions that were due: a cancelled or unmarked booking counts neither way. */
export function turnoutPercent({attended, no_show}: AttendanceCounts): number | null {
  return ratio(100 * attended, attended + no_show);
}
