import type {ReactNode} from 'react';

// SEAM
export function TodayCard(): ReactNode {
  return null;
}
