import type {ReactNode} from 'react';

// SEAM
export function StatsScreen(): ReactNode {
  return null;
}
