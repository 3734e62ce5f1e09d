import type {CaptureParams, ScreensOf} from '../../navigation/routes';

export type DynamicRoutes = {DynamicCapture: CaptureParams};

// SEAM
export const dynamicScreens: ScreensOf<DynamicRoutes> = {DynamicCapture: () => null};
