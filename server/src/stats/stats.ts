import {
  dayIn,
  periodBefore,
  periodUpTo,
  type Headlines,
  type Stats,
  type StatsQuery,
} from '@plumbline/core';
import {mapValues} from 'es-toolkit';
import type {StaffCaller} from '../auth/guard';
import {visibleClients} from '../directory/visibleClients';
import type {Services} from '../services';
import {countAttendance} from './attendance';
import {countInjuries} from './injuries';
import {countAgesAndGenders, countMembers, countRegistrations} from './members';
import {sumSales} from './sales';

export async function readStats(
  {db, clock}: Services,
  caller: StaffCaller,
  {trainerId, ...period}: StatsQuery,
): Promise<Stats> {
  const today = dayIn(clock.now(), caller.facility.timeZone);
  const periods = {current: period, previous: periodBefore(period, today)};
  const whole = {db, covered: visibleClients(caller, trainerId), ...periods};
  const soFar = {...whole, ...mapValues(periods, each => periodUpTo(each, today))};

  const [attendance, members, sales, injuries, agesAndGenders, registrationsByDay] =
    await Promise.all([
      // A booking can be marked ahead of its day, so attendance alone looks past today.
      countAttendance(whole),
      countMembers(soFar, today),
      sumSales(soFar),
      countInjuries(soFar),
      countAgesAndGenders(soFar),
      countRegistrations(soFar),
    ]);

  const headlines = mapValues(periods, (each, which): Headlines => ({
    period: each,
    ...members[which],
    recovery: injuries[which],
    attendance: attendance[which],
    sales: sales[which],
  }));
  return {
    ...headlines,
    ...agesAndGenders,
    registrationsByDay,
    attendanceByDay: attendance.attendanceByDay,
    salesByDay: sales.salesByDay,
    activeByYear: members.activeByYear,
    injurySites: injuries.injurySites,
    recoveryBySite: injuries.recoveryBySite,
  };
}
