import type {ScreensOf} from '../../navigation/routes';
import {EarlierProgramScreen} from './EarlierProgramScreen';
import {ExerciseFormScreen} from './ExerciseFormScreen';
import {ExerciseLibraryScreen} from './ExerciseLibraryScreen';
import {ExerciseScreen} from './ExerciseScreen';

export type ProgramRoutes = {
  ExerciseLibrary: undefined;
  Exercise: {exerciseId: string};
  ExerciseForm: {exerciseId: string} | undefined;
  EarlierProgram: {clientId: string; programId: string};
};

export const programScreens: ScreensOf<ProgramRoutes> = {
  ExerciseLibrary: ExerciseLibraryScreen,
  Exercise: ExerciseScreen,
  ExerciseForm: ExerciseFormScreen,
  EarlierProgram: EarlierProgramScreen,
};
