import type {ScreensOf} from '../../navigation/routes';
import {CreateFacilityScreen} from './CreateFacilityScreen';
import {JoinFacilityScreen} from './JoinFacilityScreen';

export type WelcomeRoutes = Record<'CreateFacility' | 'JoinFacility', undefined>;

export const welcomeScreens: ScreensOf<WelcomeRoutes> = {
  CreateFacility: CreateFacilityScreen,
  JoinFacility: JoinFacilityScreen,
};
