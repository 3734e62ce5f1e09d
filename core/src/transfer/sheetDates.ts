import {memoize, uniq} from 'es-toolkit';
import {addDays, type Day} from '../calendar';
import {dayOrderSchema, parseTypedDay, type DayOrder} from '../typedInput';
import type {ImportPlan} from './contract';

const ORDERS = dayOrderSchema.options;
const LONGEST_DATE = 60;
const EXCEL_DAY_ZERO = '1899-12-30';
const SHORT_YEAR = /^(\d\d?)[\s./년-]+(\d\d?|[a-z]{3,})[\s./월-]+(\d\d?)(?![\d:])/i;
const SIX_DIGITS = /^(\d\d)(\d\d)(\d\d)$/;

function typedDay(text: string, order?: DayOrder): Day | null {
  const typed = parseTypedDay(text, order);
  return typed.problem ? null : typed.day;
}

/** A two-digit year is the latest one that is not in the future. */
function dayInOrder(text: string, order: DayOrder, today: Day): Day | null {
  if (text.length > LONGEST_DATE) return null;
  const [, a, b, c] = SHORT_YEAR.exec(text) ?? SIX_DIGITS.exec(text) ?? [];
  if (!a) return typedDay(text, order);
  const parts = {day_first: [c, b, a], month_first: [c, a, b], year_first: [a, b, c]}[order];
  const days = ['20', '19'].map(century => typedDay(century + parts.join(' ')));
  return days.find(day => day !== null && day <= today) ?? null;
}

export interface SheetDates {
  question: ImportPlan['dayQuestion'];
  read: (text: string) => {value: Day} | {problem: string};
}

/**
 * Reads all of a file's dates in one order. The file settles that order if every order that fits
 * all its dates reads them alike; otherwise the trainer is asked, and `answer` is what they said.
 */
export function sheetDates(texts: string[], today: Day, answer?: DayOrder): SheetDates {
  // Beside 900514, the number 30514 is a date that lost its 0, not Excel's count of days.
  const countsDays = !texts.some(text => SIX_DIGITS.test(text));
  const readingsOf = memoize((text: string): (Day | null)[] =>
    ORDERS.map(order =>
      countsDays && /^\d{5}(\.\d+)?$/.test(text)
        ? addDays(EXCEL_DAY_ZERO, Math.floor(Number(text)))
        : dayInOrder(text.replace(/^\d{5}$/, '0$&'), order, today),
    ),
  );
  const dayOf = (text: string, order: DayOrder): Day | null =>
    readingsOf(text)[ORDERS.indexOf(order)] ?? null;
  const meanings = (text: string, orders: DayOrder[]): Day[] =>
    uniq(orders.map(order => dayOf(text, order))).filter(day => day !== null);

  const dates = uniq(texts).filter(text => meanings(text, ORDERS).length > 0);
  const fitting = ORDERS.filter(order => dates.every(text => dayOf(text, order)));
  const possible =
    fitting.length > 0
      ? fitting
      : ORDERS.filter(order =>
          dates.some(text => dayOf(text, order) && readingsOf(text).includes(null)),
        );
  const unclear =
    dates.find(text => meanings(text, possible).length > 1) ??
    dates.find(text => possible.some(order => !dayOf(text, order)));
  const orders = answer ? [answer] : possible;

  return {
    question: unclear
      ? {value: unclear, readings: possible.map(order => ({order, day: dayOf(unclear, order)}))}
      : null,
    read: text => {
      if (meanings(text, ORDERS).length === 0) return {problem: 'not_a_date'};
      const [value] = meanings(text, orders);
      if (!value) return {problem: 'other_date_order'};
      return orders.every(order => dayOf(text, order) === value)
        ? {value}
        : {problem: 'ambiguous_date'};
    },
  };
}
