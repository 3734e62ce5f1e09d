import type {CaptureParams, ScreensOf} from '../../navigation/routes';

export type PostureRoutes = {PostureCapture: CaptureParams};

// SEAM
export const postureScreens: ScreensOf<PostureRoutes> = {PostureCapture: () => null};
