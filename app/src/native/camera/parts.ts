// SEAM
export interface CameraParts {}
