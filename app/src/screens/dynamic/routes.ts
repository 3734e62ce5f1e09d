import type {CaptureParams, ScreensOf} from '../../navigation/routes';
import {DynamicCaptureScreen} from './DynamicCaptureScreen';

export type DynamicRoutes = {DynamicCapture: CaptureParams};

export const dynamicScreens: ScreensOf<DynamicRoutes> = {DynamicCapture: DynamicCaptureScreen};
