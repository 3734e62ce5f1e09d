import type {CaptureParams, ScreensOf} from '../../navigation/routes';
import {RomMeasureScreen} from './RomMeasureScreen';

export type RomRoutes = {RomMeasure: CaptureParams};

export const romScreens: ScreensOf<RomRoutes> = {RomMeasure: RomMeasureScreen};
