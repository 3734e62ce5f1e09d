import type {Headlines, Period, Stats} from '@plumbline/core';
import {eq, sql, type SQL} from 'drizzle-orm';
import {orderBy, sumBy} from 'es-toolkit';
import {clients, injuries} from '../records/tables';
import {countWhere, inPeriod, type Compared, type Scope} from './scope';

type Recovery = Headlines['recovery'];

function recoveryIn(period: Period): Record<keyof Recovery, SQL<number>> {
  const recovered = inPeriod(injuries.recovered, period);
  const days = sql`sum(${injuries.recovered} - ${injuries.onset}) filter (where ${recovered})`;
  return {injuries: countWhere(recovered), totalDays: sql`coalesce(${days}, 0)`.mapWith(Number)};
}

const totalOf = (sites: Recovery[]): Recovery => ({
  injuries: sumBy(sites, site => site.injuries),
  totalDays: sumBy(sites, site => site.totalDays),
});

/** An injury's site counts on the day of its onset, and its recovery on the day that it ended. */
export async function countInjuries({
  db,
  covered,
  current,
  previous,
}: Scope): Promise<Compared<Recovery> & Pick<Stats, 'injurySites' | 'recoveryBySite'>> {
  const sites = await db
    .select({
      region: injuries.region,
      count: countWhere(inPeriod(injuries.onset, current)),
      current: recoveryIn(current),
      previous: recoveryIn(previous),
    })
    .from(injuries)
    .innerJoin(clients, eq(clients.id, injuries.clientId))
    .where(covered)
    .groupBy(injuries.region)
    .orderBy(injuries.region);
  const begun = sites.map(({region, count}) => ({region, count})).filter(({count}) => count > 0);
  return {
    current: totalOf(sites.map(site => site.current)),
    previous: totalOf(sites.map(site => site.previous)),
    injurySites: orderBy(begun, ['count'], ['desc']),
    recoveryBySite: sites
      .map(site => ({region: site.region, ...site.current}))
      .filter(site => site.injuries > 0),
  };
}
