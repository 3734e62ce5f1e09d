import type {ScreensOf} from '../../navigation/routes';
import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';

export type ClientTabName =
  'Assessments' | 'Findings' | 'Program' | 'Injuries' | 'Attendance' | 'Payments';

export type ClientsRoutes = {
  ClientForm: {clientId: string} | undefined;
  /** `screen` names the tab to open. */
  ClientDetail: {clientId: string; screen?: ClientTabName};
};

export const clientsScreens: ScreensOf<ClientsRoutes> = {
  ClientForm: ClientFormScreen,
  ClientDetail: ClientDetailScreen,
};
