import type {CameraParts} from '@plumbline/app/src/native/camera/parts';

// SEAM
export const browserCameraParts = {} as CameraParts;
