import type {ScreensOf} from '../../navigation/routes';
import {CreateFacilityScreen} from './CreateFacilityScreen';
import {JoinFacilityScreen} from './JoinFacilityScreen';
import {WelcomeScreen} from './WelcomeScreen';

export type WelcomeRoutes = Record<'Welcome' | 'CreateFacility' | 'JoinFacility', undefined>;

export const welcomeScreens: ScreensOf<WelcomeRoutes> = {
  Welcome: WelcomeScreen,
  CreateFacility: CreateFacilityScreen,
  JoinFacility: JoinFacilityScreen,
};
