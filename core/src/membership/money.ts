import {groupBy, memoize, sumBy} from 'es-toolkit';

/** An amount in its currency's minor unit: cents, or whole won. */
export interface Money {
  amount: number;
  currency: string;
}

// ISO 4217's exceptions to two decimals. Intl is not asked: its figures differ between phones and
// releases, and a stored amount must mean the same on all of them.
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF';
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND';

export function minorDigits(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** In whole units of the currency: 45050 cents are 450.5. */
export function majorAmount({amount, currency}: Money): number {
  return amount / 10 ** minorDigits(currency);
}

// Both languages write money alike.
const formatOf = memoize((currency: string) => {
  const digits = minorDigits(currency);
  return new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  });
});

/** "$450.50", "₩600,000" */
export function formatMoney(money: Money): string {
  return formatOf(money.currency).format(majorAmount(money));
}

/** One total for each currency, since amounts in two currencies cannot be added. */
export function moneyTotals(amounts: readonly Money[]): Money[] {
  return Object.entries(groupBy(amounts, ({currency}) => currency)).map(([currency, same]) => ({
    currency,
    amount: sumBy(same, ({amount}) => amount),
  }));
}

const GROUPED = /^[1-9]\d{0,2}([., '’])(?:\d{2,3}\1)*\d{3}$/;

/** Every amount that the figures could mean: with their last mark as grouping, and as the decimal point. */
function readingsOf(figures: string, digits: number): number[] {
  const [, whole = '', point = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(figures) ?? [];
  const splits = point && !whole.includes(point) ? [[whole, fraction]] : [];
  return [[figures, ''], ...splits]
    .filter(
      ([units = '', decimals = '']) =>
        (/^\d*$/.test(units) || GROUPED.test(units)) && decimals.length <= digits,
    )
    .map(([units = '', decimals = '']) =>
      Number(units.replace(/\D/g, '') + decimals.padEnd(digits, '0')),
    );
}

export type TypedAmount =
  {amount: number; problem?: undefined} | {problem: 'not_an_amount' | 'ambiguous_amount'};

/** Reads "450", "$1,200.50", "1.200,50" or "600,000원" as minor units, and never guesses at "1.200" dollars. */
export function parseTypedAmount(text: string, currency: string): TypedAmount {
  const figures = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(currency, '')
    .replace(/^\s*[$€£¥₩₹]|[$€£¥₩₹원円]\s*$/, '')
    .trim();
  const digits = minorDigits(currency);
  const readings = /\d/.test(figures) ? readingsOf(figures, digits) : [];
  const amount = readings.at(-1);
  if (amount === undefined) return {problem: 'not_an_amount'};
  // "1.200" is how we write dinars, but in dollars it may be thousands or a slip of the thumb.
  const isUnclear = /^\d+\.\d{3}$/.test(figures) ? digits === 2 : readings.length > 1;
  return isUnclear ? {problem: 'ambiguous_amount'} : {amount};
}
