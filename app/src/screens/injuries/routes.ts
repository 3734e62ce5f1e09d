import type {ScreensOf} from '../../navigation/routes';
import {InjuryFormScreen} from './InjuryFormScreen';

export type InjuriesRoutes = {InjuryForm: {clientId: string; injuryId?: string}};

export const injuriesScreens: ScreensOf<InjuriesRoutes> = {InjuryForm: InjuryFormScreen};
