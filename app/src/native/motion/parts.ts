// SEAM
export interface MotionParts {}
