import type {Lecture} from '@plumbline/core';
import type {ScreensOf} from '../../navigation/routes';
import {LectureFormScreen} from './LectureFormScreen';
import {LectureScreen} from './LectureScreen';
import {LecturesScreen} from './LecturesScreen';

export type LecturesRoutes = {
  Lectures: undefined;
  Lecture: {lecture: Lecture};
  LectureForm: {lecture: Lecture} | undefined;
};

export const lecturesScreens: ScreensOf<LecturesRoutes> = {
  Lectures: LecturesScreen,
  Lecture: LectureScreen,
  LectureForm: LectureFormScreen,
};
