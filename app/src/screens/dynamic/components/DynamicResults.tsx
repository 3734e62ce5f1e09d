import type {Bundle, Subject} from '@plumbline/core';
import type {ReactNode} from 'react';

// SEAM
export function DynamicResults(_: {bundle: Bundle; subject: Subject}): ReactNode {
  return null;
}
