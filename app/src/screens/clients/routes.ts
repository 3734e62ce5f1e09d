import type {WallTime} from '@plumbline/core';
import type {ScreensOf} from '../../navigation/routes';
import {ClientDetailScreen} from './ClientDetailScreen';
import {ClientFormScreen} from './ClientFormScreen';
import {ClientProfileScreen} from './ClientProfileScreen';
import {RecentlyDeletedScreen} from './RecentlyDeletedScreen';

export type ClientTabName =
  'Assessments' | 'Findings' | 'Program' | 'Injuries' | 'Attendance' | 'Payments';

/** A client who was searched for and not found. */
export interface WalkIn {
  name?: string;
  /** What they were wanted for, which goes on once they are saved. */
  wantedFor?: 'assessment' | {booking: Partial<WallTime>};
}

export type ClientsRoutes = {
  ClientForm: ({clientId?: string} & WalkIn) | undefined;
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
