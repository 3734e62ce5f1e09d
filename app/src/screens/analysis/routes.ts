import type {ScreensOf} from '../../navigation/routes';

export type AnalysisRoutes = {Summary: {clientId: string; assessmentId: string}};

// SEAM
export const analysisScreens: ScreensOf<AnalysisRoutes> = {Summary: () => null};
