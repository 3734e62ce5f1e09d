import {addDays, type AttendanceCounts, type Period, type Stats} from '@plumbline/core';
import {sql} from 'drizzle-orm';
import {sumBy, uniq} from 'es-toolkit';
import {clients} from '../records/tables';
import {bookingCodeOf, dayOfCode, firstCodeOn, forEachMark} from './bookingCodes';
import type {Compared, Scope} from './scope';

type Days = Stats['attendanceByDay'];

async function tallyDays({db, covered}: Scope, {from, to}: Period): Promise<Days> {
  const codes = clients.bookingCodes;
  const before = sql`width_bucket(${firstCodeOn(from) - 1}::int, ${codes})`;
  const through = sql`width_bucket(${firstCodeOn(addDays(to, 1)) - 1}::int, ${codes})`;
  const {rows} = await db.execute<{code: number; count: number}>(sql`
    select code, count(*)::int
    from (select unnest(${codes}[${before} + 1 : ${through}]) as code from clients where ${covered}) coded
    group by code order by code`);
  const counts = new Map(rows.map(({code, count}) => [code, count]));
  return uniq(rows.map(({code}) => dayOfCode(code))).map(day => ({
    day,
    counts: forEachMark(mark => counts.get(bookingCodeOf(day, mark)) ?? 0),
  }));
}

export async function countAttendance(
  scope: Scope,
): Promise<Compared<AttendanceCounts> & {attendanceByDay: Days}> {
  const {current, previous} = scope;
  const days = await tallyDays(scope, {from: previous.from, to: current.to});
  const daysIn = ({from, to}: Period): Days => days.filter(({day}) => day >= from && day <= to);
  const totalIn = (period: Period): AttendanceCounts =>
    forEachMark(mark => sumBy(daysIn(period), ({counts}) => counts[mark]));
  return {current: totalIn(current), previous: totalIn(previous), attendanceByDay: daysIn(current)};
}
