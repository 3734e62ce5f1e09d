import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatMoney, moneyTotals, parseTypedAmount} from './money';

test('won has no decimals and dollars have two', () => {
  expect(formatMoney({amount: 600_000, currency: 'KRW'})).toBe('₩600,000');
  expect(formatMoney({amount: 60_000, currency: 'USD'})).toBe('$600.00');
});

test.each([
  ['450', 'USD', 45_000],
  ['19.99', 'USD', 1999],
  ['$1,200.5', 'USD', 120_050],
  ['1,200', 'USD', 120_000],
  ['.5', 'USD', 50],
  ['usd 12.', 'USD', 1200],
  ['1.200,50 €', 'EUR', 120_050],
  ['1 200,5', 'EUR', 120_050],
  ['45,50', 'EUR', 4550],
  ['600,000원', 'KRW', 600_000],
  ['￦６００．０００', 'KRW', 600_000],
  ['1,20,000', 'INR', 12_000_000],
  ['1.200', 'KWD', 1200],
])('%j in %s is %d minor units', (text, currency, amount) => {
  expect(parseTypedAmount(text, currency)).toEqual({amount});
});

test.each([
  ['1.200', 'USD', 'ambiguous_amount'],
  ['1,200', 'KWD', 'ambiguous_amount'],
  ['600.50', 'KRW', 'not_an_amount'],
  ['-5', 'USD', 'not_an_amount'],
  ['1e3', 'USD', 'not_an_amount'],
  ['1,2,3', 'USD', 'not_an_amount'],
  ['60만', 'KRW', 'not_an_amount'],
  ['', 'USD', 'not_an_amount'],
])('%j in %s is refused as %s', (text, currency, problem) => {
  expect(parseTypedAmount(text, currency)).toEqual({problem});
});

test('an amount typed as it is shown comes back to the cent', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 0, max: 1e12}),
      fc.constantFrom('USD', 'KRW', 'EUR', 'KWD'),
      (amount, currency) => {
        expect(parseTypedAmount(formatMoney({amount, currency}), currency)).toEqual({amount});
      },
    ),
  );
});

test('totals keep currencies apart', () => {
  const amounts = [
    {amount: 10, currency: 'USD'},
    {amount: 500, currency: 'KRW'},
    {amount: 20, currency: 'USD'},
  ];
  expect(moneyTotals(amounts).map(formatMoney)).toEqual(['$0.30', '₩500']);
});
