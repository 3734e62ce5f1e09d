import type {ScreensOf} from '../../navigation/routes';
import {ClassesScreen} from './ClassesScreen';
import {ClassPostureScreen} from './ClassPostureScreen';
import {ClassRomScreen} from './ClassRomScreen';
import {ClassScreen} from './ClassScreen';
import {JoinClassScreen} from './JoinClassScreen';
import {NewClassScreen} from './NewClassScreen';
import {StudentHomeScreen} from './StudentHomeScreen';

export interface PracticeParams {
  code: string;
  className: string;
  subject: string;
  /** What to open on, when trying again. */
  measurementKey?: string;
}

export type ClassroomRoutes = Record<
  'Classes' | 'NewClass' | 'JoinClass' | 'StudentHome',
  undefined
> & {
  Class: {classId: string};
  ClassRom: PracticeParams;
  ClassPosture: PracticeParams;
};

export const classroomScreens: ScreensOf<ClassroomRoutes> = {
  Classes: ClassesScreen,
  NewClass: NewClassScreen,
  JoinClass: JoinClassScreen,
  StudentHome: StudentHomeScreen,
  Class: ClassScreen,
  ClassRom: ClassRomScreen,
  ClassPosture: ClassPostureScreen,
};
