import {clamp, sumBy} from 'es-toolkit';
import type {Chart, Payment} from '../records';
import {packagesOf, sessionsLeft} from './standing';

const RENEWAL_SESSIONS = 2;

export interface SessionBalance {
  /** Negative when more sessions were used than bought. */
  left: number;
  /** The sessions of the packages that are still in use, or of the last one. */
  outOf: number;
  renewalIsDue: boolean;
  /** Oldest first, each with its own unused sessions. */
  packages: (Payment & {left: number})[];
}

/** Null for a client who has never bought a package. */
export function sessionBalanceOf(chart: Chart): SessionBalance | null {
  const bought = packagesOf(chart);
  const last = bought.at(-1);
  if (!last) return null;
  const left = sessionsLeft(chart);
  const sessionsIn = (payments: Payment[]): number => sumBy(payments, ({sessions}) => sessions);
  const packages = bought.map((payment, index) => ({
    ...payment,
    left: clamp(left - sessionsIn(bought.slice(index + 1)), 0, payment.sessions),
  }));
  return {
    left,
    outOf: sessionsIn(packages.filter(each => each.left > 0)) || last.sessions,
    renewalIsDue: left <= RENEWAL_SESSIONS,
    packages,
  };
}
