import type {ReactNode} from 'react';

// SEAM
export function MotionControls(): ReactNode {
  return null;
}
