import type {MotionParts} from './parts';

// SEAM
export const phoneMotionParts = {} as MotionParts;
