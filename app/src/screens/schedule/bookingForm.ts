import {
  MAX_REPEAT_WEEKS,
  addDays,
  bookingsOverlap,
  checkInput,
  dayIn,
  daySchema,
  daysBetween,
  laterInSeries,
  newBookingSchema,
  parseTypedNumber,
  parseTypedTime,
  startAfterMove,
  weeklyStarts,
  type Booking,
  type BookingSlot,
  type Change,
  type Chart,
  type Checked,
} from '@plumbline/core';
import {z} from 'zod';
import {changedFields} from '../../hooks/useForm';
import {newId} from '../../lib/newId';
import {visitsFrom, type Visit} from './visits';

export interface BookingFormValues {
  day: string;
  time: string;
  durationMin: string;
  /** For a new booking, that it repeats; for a moved one, that the later ones follow it. */
  weekly: boolean;
  weeks: string;
}

const formSchema = z.object({
  day: daySchema,
  time: z.custom<string>(time => time !== null, 'schedule:problems.not_a_time'),
  durationMin: newBookingSchema.shape.durationMin,
  weekly: z.boolean(),
  weeks: z.int().min(1).max(MAX_REPEAT_WEEKS),
});
type BookingRequest = z.infer<typeof formSchema>;

export function checkBookingForm(values: BookingFormValues): Checked<BookingRequest> {
  return checkInput(formSchema, {
    ...values,
    time: parseTypedTime(values.time),
    durationMin: parseTypedNumber(values.durationMin),
    weeks: values.weekly ? parseTypedNumber(values.weeks) : 1,
  });
}

/** A time that the form would take, with the booking that moves there if it is not a new one. */
export interface PlannedSlot extends BookingSlot {
  moved?: Booking;
}

export function planSlots(
  request: BookingRequest,
  moving: Booking | undefined,
  {bookings}: Chart,
  timeZone: string,
): PlannedSlot[] {
  const {durationMin, weekly, weeks} = request;
  if (!moving) return weeklyStarts(request, weeks, timeZone).map(start => ({start, durationMin}));
  return [moving, ...(weekly ? laterInSeries(moving, bookings) : [])].map(moved => ({
    start: startAfterMove(moved, moving, request, timeZone),
    durationMin,
    moved,
  }));
}

export function changesFor(slots: PlannedSlot[]): Change[] {
  const seriesId = slots.length > 1 ? newId() : null;
  return slots.map(({moved, ...slot}) =>
    moved
      ? {op: 'patch', resource: 'bookings', id: moved.id, fields: changedFields(moved, slot)}
      : {op: 'create', resource: 'bookings', id: newId(), fields: {...slot, seriesId}},
  );
}

/** The visits that the planned times would run into, earliest first. */
export function clashesWith(slots: PlannedSlot[], charts: Chart[], timeZone: string): Visit[] {
  const [first, ...later] = slots.map(({start}) => dayIn(start, timeZone)).sort();
  if (!first) return [];
  // A day either side, for bookings that cross midnight.
  const span = daysBetween(first, later.at(-1) ?? first) + 3;
  return visitsFrom(charts, addDays(first, -1), span, timeZone).filter(
    ({booking}) =>
      slots.some(slot => bookingsOverlap(slot, booking)) &&
      !slots.some(({moved}) => moved?.id === booking.id),
  );
}
