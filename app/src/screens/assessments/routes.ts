import type {ScreensOf} from '../../navigation/routes';
import {AssessWhomScreen} from './AssessWhomScreen';
import {NewAssessmentScreen} from './NewAssessmentScreen';

export type AssessmentsRoutes = {AssessWhom: undefined; NewAssessment: {clientId: string}};

export const assessmentsScreens: ScreensOf<AssessmentsRoutes> = {
  AssessWhom: AssessWhomScreen,
  NewAssessment: NewAssessmentScreen,
};
