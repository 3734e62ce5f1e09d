import type {ScreensOf} from '../../navigation/routes';

export type ScheduleRoutes = {};

// SEAM
export const scheduleScreens: ScreensOf<ScheduleRoutes> = {};
