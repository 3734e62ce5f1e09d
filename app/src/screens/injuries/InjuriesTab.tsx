import type {Bundle} from '@plumbline/core';
import type {ReactNode} from 'react';

// SEAM
export function InjuriesTab(_: {bundle: Bundle}): ReactNode {
  return null;
}
