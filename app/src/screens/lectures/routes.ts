import type {ScreensOf} from '../../navigation/routes';

export type LecturesRoutes = {Lectures: undefined};

// SEAM
export const lecturesScreens: ScreensOf<LecturesRoutes> = {Lectures: () => null};
