import type {ScreensOf} from '../../navigation/routes';
import {SyncScreen} from './SyncScreen';

export type SyncRoutes = {Sync: undefined};

export const syncScreens: ScreensOf<SyncRoutes> = {Sync: SyncScreen};
