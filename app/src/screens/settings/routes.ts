import type {ScreensOf} from '../../navigation/routes';
import {AppearanceScreen} from './AppearanceScreen';
import {DeleteDataScreen} from './DeleteDataScreen';
import {FacilityScreen} from './FacilityScreen';
import {PasswordScreen} from './PasswordScreen';
import {ProfileScreen} from './ProfileScreen';
import {SettingsScreen} from './SettingsScreen';

export type SettingsRoutes = Record<
  'Settings' | 'Appearance' | 'Profile' | 'Password' | 'Facility' | 'DeleteData',
  undefined
>;

export const settingsScreens: ScreensOf<SettingsRoutes> = {
  Settings: SettingsScreen,
  Appearance: AppearanceScreen,
  Profile: ProfileScreen,
  Password: PasswordScreen,
  Facility: FacilityScreen,
  DeleteData: DeleteDataScreen,
};
