import type {ScreensOf} from '../../navigation/routes';
import {ClearanceScreen} from './ClearanceScreen';
import {FindingFormScreen} from './FindingFormScreen';
import {SummaryScreen} from './SummaryScreen';

interface AssessmentParams {
  clientId: string;
  assessmentId: string;
}

export type AnalysisRoutes = {
  Summary: AssessmentParams;
  /** Without a finding it adds one of the trainer's own. */
  FindingForm: AssessmentParams & {findingId?: string};
  Clearance: AssessmentParams & {findingId: string};
};

export const analysisScreens: ScreensOf<AnalysisRoutes> = {
  Summary: SummaryScreen,
  FindingForm: FindingFormScreen,
  Clearance: ClearanceScreen,
};
