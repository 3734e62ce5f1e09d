import type {Period} from '@plumbline/core';
import {sql, type Column, type SQL} from 'drizzle-orm';
import type {Queryable} from '../db/database';

/** Whose records a statistic covers, and the two periods that it compares. */
export interface Scope {
  db: Queryable;
  covered: SQL | undefined;
  current: Period;
  previous: Period;
}

export type Compared<T> = Record<'current' | 'previous', T>;

export function inPeriod(day: Column, {from, to}: Period): SQL {
  return sql`${day} between ${from} and ${to}`;
}

export function countWhere(condition: SQL): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
