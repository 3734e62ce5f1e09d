import type {ReactNode} from 'react';

// SEAM
export function CameraControls(): ReactNode {
  return null;
}
