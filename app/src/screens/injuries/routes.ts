import type {ScreensOf} from '../../navigation/routes';

export type InjuriesRoutes = {};

// SEAM
export const injuriesScreens: ScreensOf<InjuriesRoutes> = {};
