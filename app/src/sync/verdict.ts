import type {ErrorBody} from '@plumbline/core';
import {ApiFailure} from '../api/failure';

const PASSING_STATUSES = [401, 408, 429];

/** The server's last word on a write, or null if it is worth sending again. Proxies also say 403 and 404. */
export function finalRefusalOf(error: unknown): ErrorBody | null {
  if (
    !(error instanceof ApiFailure) ||
    error.status >= 500 ||
    PASSING_STATUSES.includes(error.status)
  )
    return null;
  return error.refusal;
}

/** A timeout, or an error from the server itself. */
export function isServerTrouble(error: unknown): boolean {
  return error instanceof ApiFailure && (error.kind === 'timeout' || error.status >= 500);
}
