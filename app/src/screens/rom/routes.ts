import type {CaptureParams, ScreensOf} from '../../navigation/routes';

export type RomRoutes = {RomMeasure: CaptureParams};

// SEAM
export const romScreens: ScreensOf<RomRoutes> = {RomMeasure: () => null};
