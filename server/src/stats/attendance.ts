import type {Attendance, AttendanceCounts, Day, Stats} from '@plumbline/core';
import {sql} from 'drizzle-orm';
import {groupBy, mapValues, sumBy} from 'es-toolkit';
import {clients} from '../records/tables';
import {positionsOf, type Compared, type Scope} from './scope';

const DAYS_MARKED = {
  booked: clients.bookedDays,
  attended: clients.attendedDays,
  no_show: clients.noShowDays,
  cancelled: clients.cancelledDays,
};

type Tally = {day: Day; mark: Attendance; count: number};

async function tallyDays({db, covered, current}: Scope): Promise<Tally[]> {
  const marks = Object.entries(DAYS_MARKED);
  const slices = marks.map(([mark, days]) => {
    const {before, through} = positionsOf(days, current);
    return sql`${days}[${before} + 1 : ${through}] as ${sql.identifier(mark)}`;
  });
  const tallies = marks.map(
    ([mark]) => sql`
      select day, ${mark}::text as mark, count(*)::int
      from (select unnest(${sql.identifier(mark)}) as day from in_period) days group by day`,
  );
  const {rows} = await db.execute<Tally>(sql`
    with in_period as (select ${sql.join(slices, sql`, `)} from clients where ${covered})
    ${sql.join(tallies, sql` union all `)} order by day`);
  return rows;
}

async function totalBefore({db, covered, previous}: Scope): Promise<AttendanceCounts> {
  const totals = mapValues(DAYS_MARKED, days => {
    const {before, through} = positionsOf(days, previous);
    return sql<number | null>`sum(${through} - ${before})::int`;
  });
  const [row] = await db.select(totals).from(clients).where(covered);
  return mapValues(totals, (_, mark) => row?.[mark] ?? 0);
}

function countsOf(tallies: Tally[]): AttendanceCounts {
  return mapValues(DAYS_MARKED, (_, mark) =>
    sumBy(tallies, tally => (tally.mark === mark ? tally.count : 0)),
  );
}

export async function countAttendance(
  scope: Scope,
): Promise<Compared<AttendanceCounts> & Pick<Stats, 'attendanceByDay'>> {
  const [tallies, previous] = await Promise.all([tallyDays(scope), totalBefore(scope)]);
  return {
    current: countsOf(tallies),
    previous,
    attendanceByDay: Object.entries(groupBy(tallies, ({day}) => day)).map(([day, ofDay]) => ({
      day,
      counts: countsOf(ofDay),
    })),
  };
}
