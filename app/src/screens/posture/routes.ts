import type {CaptureParams, ScreensOf} from '../../navigation/routes';
import {PostureCaptureScreen} from './PostureCaptureScreen';

export type PostureRoutes = {PostureCapture: CaptureParams};

export const postureScreens: ScreensOf<PostureRoutes> = {PostureCapture: PostureCaptureScreen};
