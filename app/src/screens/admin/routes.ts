import type {ScreensOf} from '../../navigation/routes';

export type AdminRoutes = {Trainers: undefined; FacilityClients: {trainerId?: string} | undefined};

// SEAM
export const adminScreens: ScreensOf<AdminRoutes> = {
  Trainers: () => null,
  FacilityClients: () => null,
};
