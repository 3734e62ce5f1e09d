import type {ReactNode} from 'react';

// SEAM
export function RenewalsCard(): ReactNode {
  return null;
}
