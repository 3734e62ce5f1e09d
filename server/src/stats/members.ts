import {
  STATS_AGE_BANDS,
  sexSchema,
  yearAround,
  periodUpTo,
  type Day,
  type Headlines,
  type Period,
  type Stats,
} from '@plumbline/core';
import {and, count, sql, type SQL} from 'drizzle-orm';
import {range, sumBy} from 'es-toolkit';
import {clients} from '../records/tables';
import {countWhere, inPeriod, type Compared, type Scope} from './scope';

const YEARS_COUNTED = 6;

function wasActiveIn({from, to}: Period): SQL {
  // `width_bucket` counts a sorted array's days up to a given one, by binary search.
  const before = sql`width_bucket(${from}::date - 1, ${clients.activeDays})`;
  const through = sql`width_bucket(${to}::date, ${clients.activeDays})`;
  // Nobody is active after lapsing for good, and that test is much the cheaper.
  return sql`${clients.lapsesOn} > ${from} and ${through} > ${before}`;
}

function countsIn(period: Period): Record<'joined' | 'active' | 'ended' | 'renewed', SQL<number>> {
  const ended = inPeriod(clients.firstPackageEndsOn, period);
  return {
    joined: countWhere(inPeriod(clients.firstRegisteredAt, period)),
    active: countWhere(wasActiveIn(period)),
    ended: countWhere(ended),
    renewed: countWhere(sql`${ended} and ${clients.renewed}`),
  };
}

type MemberCounts = Pick<Headlines, 'newRegistrations' | 'activeMembers' | 'reRegistration'>;

export async function countMembers(
  {db, covered, current, previous}: Scope,
  today: Day,
): Promise<Compared<MemberCounts> & Pick<Stats, 'activeByYear'>> {
  const lastYear = Number(current.to.slice(0, 4));
  const years = range(lastYear + 1 - YEARS_COUNTED, lastYear + 1);
  const yearly = years.map(year =>
    countWhere(wasActiveIn(periodUpTo(yearAround(`${year}-01-01`), today))),
  );
  const [row] = await db
    .select({
      current: countsIn(current),
      previous: countsIn(previous),
      byYear: sql<number[]>`json_build_array(${sql.join(yearly, sql`, `)})`,
    })
    .from(clients)
    .where(covered);

  const countsOf = ({joined = 0, active = 0, renewed = 0, ended = 0} = {}): MemberCounts => ({
    newRegistrations: joined,
    activeMembers: active,
    reRegistration: {renewed, ended},
  });
  return {
    current: countsOf(row?.current),
    previous: countsOf(row?.previous),
    activeByYear: years.map((year, index) => ({year, count: row?.byYear[index] ?? 0})),
  };
}

export function countRegistrations({
  db,
  covered,
  current,
}: Scope): Promise<Stats['registrationsByDay']> {
  const day = clients.firstRegisteredAt;
  return db
    .select({day, count: count()})
    .from(clients)
    .where(and(covered, inPeriod(day, current)))
    .groupBy(day)
    .orderBy(day);
}

/** Covers the clients who were active in the period, at the age that they had reached by its end. */
export async function countAgesAndGenders({
  db,
  covered,
  current,
}: Scope): Promise<Pick<Stats, 'ages' | 'genders'>> {
  const age = sql`date_part('year', age(${current.to}::timestamp, ${clients.birthDate}::timestamp))::int`;
  const band = sql<number>`width_bucket(${age}, ${sql.param(STATS_AGE_BANDS.slice(1))}::int[])`;
  const groups = await db
    .select({sex: clients.sex, band: band.as('band'), count: count()})
    .from(clients)
    .where(and(covered, wasActiveIn(current)))
    .groupBy(clients.sex, sql`band`);
  return {
    genders: [...sexSchema.options, null].map(sex => ({
      sex,
      count: sumBy(groups, group => (group.sex === sex ? group.count : 0)),
    })),
    ages: STATS_AGE_BANDS.map((fromAge, index) => ({
      fromAge,
      count: sumBy(groups, group => (group.band === index ? group.count : 0)),
    })),
  };
}
