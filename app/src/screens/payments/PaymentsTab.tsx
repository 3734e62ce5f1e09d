import type {Bundle} from '@plumbline/core';
import type {ReactNode} from 'react';

// SEAM
export function PaymentsTab(_: {bundle: Bundle}): ReactNode {
  return null;
}
