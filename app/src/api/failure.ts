import {Refusal, type ErrorBody} from '@plumbline/core';

/**
 * - `unreachable`, `timeout`: no answer, so a write may or may not have happened.
 * - `cancelled`: the user signed out meanwhile.
 * - `answered`: a status came back. Without a `refusal`, it may have come from a proxy.
 */
export type FailureKind = 'unreachable' | 'timeout' | 'cancelled' | 'answered';

/** Takes the place of axios's errors, which carry the token and the request body. */
export class ApiFailure extends Error {
  readonly kind: FailureKind;
  readonly status: number;
  readonly refusal: ErrorBody | null;

  constructor(kind: FailureKind, status = 0, refusal: ErrorBody | null = null) {
    super(refusal?.error ?? kind);
    this.kind = kind;
    this.status = status;
    this.refusal = refusal;
  }
}

/** The refusal behind an error, whether the server or the phone's own rules made it. */
export function refusalOf(error: unknown): ErrorBody | null {
  if (error instanceof Refusal) return error.body;
  return error instanceof ApiFailure ? error.refusal : null;
}

export function isNetworkFailure(error: unknown): boolean {
  return error instanceof ApiFailure && (error.kind === 'unreachable' || error.kind === 'timeout');
}
