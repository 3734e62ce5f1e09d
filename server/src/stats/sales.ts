import type {Headlines, Stats} from '@plumbline/core';
import {and, count, eq, or, sum} from 'drizzle-orm';
import {groupBy, partition, sortBy, sumBy} from 'es-toolkit';
import {clients, payments} from '../records/tables';
import {inPeriod, type Compared, type Scope} from './scope';

function totalsOf(sales: Headlines['sales']): Headlines['sales'] {
  const totals = Object.entries(groupBy(sales, sale => sale.currency)).map(([currency, same]) => ({
    currency,
    amount: sumBy(same, sale => sale.amount),
    payments: sumBy(same, sale => sale.payments),
  }));
  return sortBy(totals, ['currency']);
}

export async function sumSales({
  db,
  covered,
  current,
  previous,
}: Scope): Promise<Compared<Headlines['sales']> & Pick<Stats, 'salesByDay'>> {
  const {date: day, currency} = payments;
  const sales = await db
    .select({day, currency, amount: sum(payments.amount).mapWith(Number), payments: count()})
    .from(payments)
    .innerJoin(clients, eq(clients.id, payments.clientId))
    .where(and(covered, or(inPeriod(day, current), inPeriod(day, previous))))
    .groupBy(day, currency)
    .orderBy(day, currency);
  const [salesByDay, earlier] = partition(sales, sale => sale.day >= current.from);
  return {current: totalsOf(salesByDay), previous: totalsOf(earlier), salesByDay};
}
