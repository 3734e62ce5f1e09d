import {PAYMENT_METHODS} from '@plumbline/core';
import type {TFunction} from 'i18next';

/** The API takes any text as a method; one that the app does not offer is shown as written. */
export function methodName(method: string, t: TFunction): string {
  return PAYMENT_METHODS.includes(method) ? t(`payments:methods.${method}`) : method;
}
