import type {ScreensOf} from '../../navigation/routes';

export type PaymentsRoutes = {};

// SEAM
export const paymentsScreens: ScreensOf<PaymentsRoutes> = {};
