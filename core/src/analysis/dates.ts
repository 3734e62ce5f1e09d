import type {z} from 'zod';
import type {Day} from '../calendar';
import {daySchema} from '../records';

/** The day of something that has happened, such as an assessment or a clearance. */
export function pastDaySchema(today: Day, earliest: Day, tooEarly: string): z.ZodType<Day> {
  return daySchema
    .refine(day => day <= today, 'in_the_future')
    .refine(day => day >= earliest, tooEarly);
}
