import {randomUUID} from 'node:crypto';
import {bookingEnd, toInstant, type Attendance, type Region, type Side} from '@plumbline/core';
import type {Cast} from '../cast';
import type {Demo} from '../demo';

interface Routine {
  time: string;
  durationMin: number;
  /** The days until this week's booking. */
  inDays: number;
  /** The weeks before that one, oldest first: attended, no-show or cancelled. */
  past: string;
  weeksAhead: number;
  /** The last visit was this many weeks ago, for someone who has stopped coming. */
  awayWeeks?: number;
  /** Days ago, sessions, dollars and method. */
  packages: [number, number, number, string][];
}

// prettier-ignore
const ROUTINES: Record<keyof Cast, Routine> = {
  minjun: {time: '09:00', durationMin: 50, inDays: 0, past: 'aaaacaanaaaa', weeksAhead: 5, packages: [[84, 8, 560, 'card'], [22, 10, 650, 'card']]},
  helen: {time: '11:30', durationMin: 50, inDays: 0, past: 'aaaaacaaaaaaacaaaaaaaaacaa', weeksAhead: 2, packages: [[190, 5, 375, 'cash'], [147, 10, 650, 'transfer'], [63, 10, 650, 'transfer']]},
  tomas: {time: '15:00', durationMin: 30, inDays: 0, past: 'aanaaa', weeksAhead: 6, packages: [[45, 15, 600, 'card']]},
  ana: {time: '12:30', durationMin: 60, inDays: 5, past: 'aacaaanaacaaaaaa', weeksAhead: 2, packages: [[120, 5, 375, 'card'], [70, 10, 720, 'card']]},
  noor: {time: '16:00', durationMin: 45, inDays: 1, past: 'aaaa', weeksAhead: 4, packages: [[30, 10, 480, 'transfer']]},
  walter: {time: '10:00', durationMin: 50, inDays: 4, past: 'aaacaaaanaa', weeksAhead: 0, awayWeeks: 48, packages: [[420, 10, 600, 'cash']]},
  priya: {time: '07:30', durationMin: 60, inDays: 0, past: 'aaaaaaacaaaaaa', weeksAhead: 4, packages: [[100, 10, 720, 'card'], [21, 10, 720, 'card']]},
  jonas: {time: '18:00', durationMin: 50, inDays: 2, past: 'aaanaacaaaaacaaanaaaaacaaaaaaacaa', weeksAhead: 1, packages: [[240, 10, 650, 'card'], [152, 20, 1200, 'transfer']]},
  sunja: {time: '10:30', durationMin: 50, inDays: 0, past: 'aaaaaaaaaacaaaaaaaaaa', weeksAhead: 6, packages: [[150, 30, 1710, 'cash']]},
  elliot: {time: '19:00', durationMin: 45, inDays: 0, past: 'aanacaaa', weeksAhead: 2, packages: [[60, 10, 580, 'card']]},
  grace: {time: '14:00', durationMin: 50, inDays: 3, past: 'acaacaanacaacaaaca', weeksAhead: 3, packages: [[130, 10, 650, 'transfer'], [25, 10, 650, 'transfer']]},
};

/** Who, where, the days since onset and since recovery, and a note. */
// prettier-ignore
const INJURIES: [keyof Cast, Region, Side, number, number | null, string][] = [
  ['minjun', 'shoulder', 'R', 96, null, 'Began at a training camp. Worst in the recovery phase of freestyle.'],
  ['minjun', 'ankle', 'L', 70, 49, 'Slipped on the pool deck.'],
  ['helen', 'wrist', 'R', 205, 160, 'Bruised in a fall. X-ray clear.'],
  ['tomas', 'ankle', 'L', 52, null, 'Second inversion sprain, in a tackle.'],
  ['ana', 'neck', 'none', 128, 6, 'Came on over a month of long days.'],
  ['noor', 'knee', 'R', 38, null, 'Aches below the kneecap after jumping.'],
  ['walter', 'lumbar', 'none', 430, 362, ''],
  ['priya', 'knee', 'L', 110, 12, 'Outer knee, from about 15 km.'],
  ['jonas', 'elbow', 'R', 64, null, 'Flared up after a change of racket.'],
  ['sunja', 'knee', 'both', 160, 75, '내리막에서 심해짐.'],
  ['elliot', 'wrist', 'L', 66, 3, 'Fell onto the mat with the hand out.'],
  ['grace', 'lumbar', 'none', 41, null, 'After lifting a patient on a night shift.'],
];

const MARKS: Record<string, Attendance> = {a: 'attended', n: 'no_show', c: 'cancelled'};

export function addPractice({
  cast,
  people,
  facility,
  services,
  addClient,
  dayAgo,
  timeAgo,
}: Demo): void {
  // Only the morning is ticked off, so that there is something left to mark at any hour.
  const doneBy = [toInstant(services.clock.now()), timeAgo(0, '11:00')].reduce((a, b) =>
    a < b ? a : b,
  );

  for (const [who, routine] of Object.entries(ROUTINES)) {
    const {time, durationMin, inDays, past, weeksAhead, awayWeeks = 0, packages} = routine;
    const client = cast[who as keyof Cast];
    const seriesId = randomUUID();
    for (let week = 0; week < past.length + weeksAhead; week++) {
      const slot = {
        start: timeAgo((past.length + awayWeeks - week) * 7 - inDays, time),
        durationMin,
      };
      const attendance =
        MARKS[past.charAt(week)] ?? (bookingEnd(slot) <= doneBy ? 'attended' : 'booked');
      client.add('bookings', {...slot, attendance, seriesId});
    }
    for (const [daysAgo, sessions, dollars, method] of packages) {
      const price = {amount: dollars * 100, currency: facility.currency};
      client.add('payments', {...price, date: dayAgo(daysAgo), sessions, method}, daysAgo);
    }
  }

  for (const [who, region, side, onset, recovered, notes] of INJURIES) {
    const dates = {onset: dayAgo(onset), recovered: recovered === null ? null : dayAgo(recovered)};
    cast[who].add('injuries', {region, side, notes, ...dates});
  }

  const leaver = addClient(
    people.admin,
    {name: 'Owen Pritchard', birthDate: dayAgo(14_000), sex: 'M'},
    20,
  );
  leaver.apply({op: 'delete', resource: 'clients', id: leaver.bundle.client.id}, 9);
}
