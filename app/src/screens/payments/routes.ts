import type {ScreensOf} from '../../navigation/routes';
import {PaymentFormScreen} from './PaymentFormScreen';

export type PaymentsRoutes = {PaymentForm: {clientId: string; paymentId?: string}};

export const paymentsScreens: ScreensOf<PaymentsRoutes> = {PaymentForm: PaymentFormScreen};
