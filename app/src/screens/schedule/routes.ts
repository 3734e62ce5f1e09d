import type {WallTime} from '@plumbline/core';
import type {ScreensOf} from '../../navigation/routes';
import {BookingFormScreen} from './BookingFormScreen';
import {BookWhomScreen} from './BookWhomScreen';

export type ScheduleRoutes = {
  BookWhom: Partial<WallTime>;
  /** With a `bookingId`, moves that booking. */
  BookingForm: {clientId: string; bookingId?: string} & Partial<WallTime>;
};

export const scheduleScreens: ScreensOf<ScheduleRoutes> = {
  BookWhom: BookWhomScreen,
  BookingForm: BookingFormScreen,
};
