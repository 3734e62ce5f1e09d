import type {CaptureParams, ScreensOf} from '../../navigation/routes';

export type FitnessRoutes = {FitnessEntry: CaptureParams};

// SEAM
export const fitnessScreens: ScreensOf<FitnessRoutes> = {FitnessEntry: () => null};
