import type {FitnessTest} from '@plumbline/core';
import type {CaptureParams, ScreensOf} from '../../navigation/routes';
import {FitnessEntryScreen} from './FitnessEntryScreen';
import {FitnessRunScreen} from './FitnessRunScreen';

/** What running a test hands back to the form. */
export interface RunOutcome {
  test: FitnessTest;
  /** In the user's units. Null where the trainer will type the score. */
  reading: number | null;
}

export type FitnessRoutes = {
  FitnessEntry: CaptureParams & {outcome?: RunOutcome};
  FitnessRun: {clientId: string; test: FitnessTest; age: number};
};

export const fitnessScreens: ScreensOf<FitnessRoutes> = {
  FitnessEntry: FitnessEntryScreen,
  FitnessRun: FitnessRunScreen,
};
