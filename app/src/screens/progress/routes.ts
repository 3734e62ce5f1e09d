import type {ScreensOf} from '../../navigation/routes';

export type ProgressRoutes = {Compare: {clientId: string}};

// SEAM
export const progressScreens: ScreensOf<ProgressRoutes> = {Compare: () => null};
