import type {ReactNode} from 'react';

// SEAM
export function ScheduleScreen(): ReactNode {
  return null;
}
