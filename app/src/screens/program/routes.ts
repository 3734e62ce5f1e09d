import type {ScreensOf} from '../../navigation/routes';

export type ProgramRoutes = {ExerciseLibrary: undefined};

// SEAM
export const programScreens: ScreensOf<ProgramRoutes> = {ExerciseLibrary: () => null};
