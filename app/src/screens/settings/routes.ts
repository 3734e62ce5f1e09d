import type {ScreensOf} from '../../navigation/routes';
import {AppearanceScreen} from './AppearanceScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = Record<'Settings' | 'Appearance', undefined>;

export const settingsScreens: ScreensOf<SettingsRoutes> = {
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
};
