import {
  checkInput,
  checkNotInFuture,
  majorAmount,
  minorDigits,
  newPaymentSchema,
  parseTypedAmount,
  parseTypedNumber,
  type Checked,
  type Day,
  type NewFields,
  type Payment,
} from '@plumbline/core';

export type PaymentFormValues = Record<'amount' | 'sessions' | 'date' | 'method', string>;

const USUAL_PACKAGE = 10;

export function paymentFormValues(model: Payment | undefined, date: Day): PaymentFormValues {
  return {
    amount: model ? majorAmount(model).toFixed(minorDigits(model.currency)) : '',
    sessions: String(model?.sessions ?? USUAL_PACKAGE),
    date,
    method: model?.method ?? 'card',
  };
}

export function checkPaymentForm(
  values: PaymentFormValues,
  currency: string,
  today: Day,
): Checked<NewFields<'payments'>> {
  const typed = parseTypedAmount(values.amount, currency);
  const checked = checkInput(newPaymentSchema.check(checkNotInFuture(today, 'date')), {
    ...values,
    currency,
    amount: typed.problem ? 0 : typed.amount,
    sessions: parseTypedNumber(values.sessions),
  });
  if (!typed.problem) return checked;
  return {problems: {...checked.problems, amount: `payments:problems.${typed.problem}`}};
}
