import type {ScreensOf} from '../../navigation/routes';

export type ClassroomRoutes = {Classes: undefined; JoinClass: undefined; StudentHome: undefined};

// SEAM
export const classroomScreens: ScreensOf<ClassroomRoutes> = {
  Classes: () => null,
  JoinClass: () => null,
  StudentHome: () => null,
};
