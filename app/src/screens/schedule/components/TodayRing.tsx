import type {ReactNode} from 'react';

// SEAM
export function TodayRing(): ReactNode {
  return null;
}
