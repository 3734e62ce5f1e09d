import type {CaptureParams, ScreensOf} from '../../navigation/routes';
import {SpecialTestsScreen} from './SpecialTestsScreen';

export type SpecialRoutes = {SpecialTests: CaptureParams};

export const specialScreens: ScreensOf<SpecialRoutes> = {SpecialTests: SpecialTestsScreen};
