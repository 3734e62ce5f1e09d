import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AdminRoutes} from '../screens/admin/routes';
import type {AnalysisRoutes} from '../screens/analysis/routes';
import type {AssessmentsRoutes} from '../screens/assessments/routes';
import type {AuthRoutes} from '../screens/auth/routes';
import type {ClassroomRoutes} from '../screens/classroom/routes';
import type {ClientsRoutes} from '../screens/clients/routes';
import type {DynamicRoutes} from '../screens/dynamic/routes';
import type {FitnessRoutes} from '../screens/fitness/routes';
import type {InjuriesRoutes} from '../screens/injuries/routes';
import type {LecturesRoutes} from '../screens/lectures/routes';
import type {PaymentsRoutes} from '../screens/payments/routes';
import type {PostureRoutes} from '../screens/posture/routes';
import type {ProgramRoutes} from '../screens/program/routes';
import type {ProgressRoutes} from '../screens/progress/routes';
import type {RomRoutes} from '../screens/rom/routes';
import type {ScheduleRoutes} from '../screens/schedule/routes';
import type {SettingsRoutes} from '../screens/settings/routes';
import type {SpecialRoutes} from '../screens/special/routes';
import type {SyncRoutes} from '../screens/sync/routes';
import type {TransferRoutes} from '../screens/transfer/routes';
import type {WelcomeRoutes} from '../screens/welcome/routes';

export type MainTabRoutes = Record<'Home' | 'Clients' | 'Schedule' | 'Stats' | 'More', undefined>;

/** What every capture screen takes. Without an assessment it resumes today's draft or starts one. */
export interface CaptureParams {
  clientId: string;
  assessmentId?: string;
}

/** Every screen of the one stack. Each area declares its own in its `routes.ts`. */
export type Routes = {Main: NavigatorScreenParams<MainTabRoutes> | undefined} & AdminRoutes &
  AnalysisRoutes &
  AssessmentsRoutes &
  AuthRoutes &
  ClassroomRoutes &
  ClientsRoutes &
  DynamicRoutes &
  FitnessRoutes &
  InjuriesRoutes &
  LecturesRoutes &
  PaymentsRoutes &
  PostureRoutes &
  ProgramRoutes &
  ProgressRoutes &
  RomRoutes &
  ScheduleRoutes &
  SettingsRoutes &
  SpecialRoutes &
  SyncRoutes &
  TransferRoutes &
  WelcomeRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ScreensOf<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: ComponentType<ScreenProps<Name>>;
};
