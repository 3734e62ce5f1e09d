import type {CaptureParams, ScreensOf} from '../../navigation/routes';

export type SpecialRoutes = {SpecialTests: CaptureParams};

// SEAM
export const specialScreens: ScreensOf<SpecialRoutes> = {SpecialTests: () => null};
