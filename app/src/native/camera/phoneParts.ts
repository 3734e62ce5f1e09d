import type {CameraParts} from './parts';

// SEAM
export const phoneCameraParts = {} as CameraParts;
