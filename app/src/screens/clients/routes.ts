import type {ScreensOf} from '../../navigation/routes';
import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';
import {ClientProfileScreen} from './ClientProfileScreen';
import {RecentlyDeletedScreen} from './RecentlyDeletedScreen';

export type ClientTabName =
  'Assessments' | 'Findings' | 'Program' | 'Injuries' | 'Attendance' | 'Payments';

export type ClientsRoutes = {
  ClientForm: {clientId: string} | undefined;
  /** `screen` names the tab to open. */
  ClientDetail: {clientId: string; screen?: ClientTabName};
  ClientProfile: {clientId: string};
  RecentlyDeleted: undefined;
};

export const clientsScreens: ScreensOf<ClientsRoutes> = {
  ClientForm: ClientFormScreen,
  ClientDetail: ClientDetailScreen,
  ClientProfile: ClientProfileScreen,
  RecentlyDeleted: RecentlyDeletedScreen,
};
