import {sortBy, sumBy, uniq} from 'es-toolkit';
import {addDays, dayIn, type Day} from '../calendar';
import type {Attendance, Chart, ClientStatus, Payment} from '../records';

const LAPSE_DAYS = 60;

/** What a client's whole history comes to. Its dates may lie in the future. */
export interface Standing {
  sessionsLeft: number;
  lapsesOn: Day;
  firstPackageEndsOn: Day | null;
  renewed: boolean;
  activeDays: Day[];
}

export function packagesOf({payments}: Chart): Payment[] {
  return sortBy(
    payments.filter(({amount, sessions}) => amount > 0 && sessions > 0),
    ['date', 'createdAt', 'id'],
  );
}

function startsOf({bookings}: Chart, ...marks: Attendance[]): string[] {
  return bookings
    .filter(({attendance}) => marks.includes(attendance))
    .map(({start}) => start)
    .sort();
}

function datedActivity({client, assessments, payments}: Chart): Day[] {
  return [client.firstRegisteredAt, ...[...assessments, ...payments].map(({date}) => date)];
}

const latest = (days: Day[]): Day => days.reduce((a, b) => (a > b ? a : b));

/** Negative when more sessions were used than bought. */
export function sessionsLeft(chart: Chart): number {
  return (
    sumBy(packagesOf(chart), ({sessions}) => sessions) -
    startsOf(chart, 'attended', 'no_show').length
  );
}

/** The first day on which the client counts as lapsed, if nothing more happens. */
function lapsesOn(chart: Chart, timeZone: string): Day {
  const lastDayOf = (mark: Attendance): Day[] =>
    startsOf(chart, mark)
      .slice(-1)
      .map(start => dayIn(start, timeZone));
  const lastActive = latest([...datedActivity(chart), ...lastDayOf('attended')]);
  return latest([
    addDays(lastActive, LAPSE_DAYS),
    ...lastDayOf('booked').map(day => addDays(day, 1)),
  ]);
}

export function statusOf(chart: Chart, timeZone: string, today: Day): ClientStatus {
  if (chart.client.deletedAt) return 'deleted';
  return lapsesOn(chart, timeZone) <= today ? 'lapsed' : 'active';
}

function firstPackageEnd(chart: Chart, timeZone: string, activeDays: Day[]): Day | null {
  const [first, second] = packagesOf(chart);
  if (!first) return null;
  const lastSession = startsOf(chart, 'attended', 'no_show')[first.sessions - 1];
  const beforeFirstGap = activeDays.find(
    (day, index) => day >= first.date && (activeDays[index + 1] ?? day) > addDays(day, LAPSE_DAYS),
  );
  const ends = [
    lastSession && latest([first.date, dayIn(lastSession, timeZone)]),
    second?.date,
    beforeFirstGap ? addDays(beforeFirstGap, LAPSE_DAYS) : lapsesOn(chart, timeZone),
  ];
  return ends.filter(day => day !== undefined).reduce((a, b) => (a < b ? a : b));
}

export function standingOf(chart: Chart, timeZone: string): Standing {
  const visits = startsOf(chart, 'attended').map(start => dayIn(start, timeZone));
  const activeDays = uniq([...datedActivity(chart), ...visits]).sort();
  return {
    sessionsLeft: sessionsLeft(chart),
    lapsesOn: lapsesOn(chart, timeZone),
    firstPackageEndsOn: firstPackageEnd(chart, timeZone, activeDays),
    renewed: packagesOf(chart).length > 1,
    activeDays,
  };
}
