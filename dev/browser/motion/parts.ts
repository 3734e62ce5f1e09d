import type {MotionParts} from '@plumbline/app/src/native/motion/parts';

// SEAM
export const browserMotionParts = {} as MotionParts;
