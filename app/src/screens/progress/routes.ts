import type {ScreensOf} from '../../navigation/routes';
import {CompareScreen} from './CompareScreen';

export type ProgressRoutes = {Compare: {clientId: string}};

export const progressScreens: ScreensOf<ProgressRoutes> = {Compare: CompareScreen};
