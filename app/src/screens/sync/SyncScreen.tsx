import type {ReactNode} from 'react';

// SEAM
export function SyncScreen(): ReactNode {
  return null;
}
