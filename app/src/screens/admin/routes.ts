import type {ScreensOf} from '../../navigation/routes';
import {FacilityClientsScreen} from './FacilityClientsScreen';
import {TrainerScreen} from './TrainerScreen';
import {TrainersScreen} from './TrainersScreen';

export type AdminRoutes = {
  Trainers: undefined;
  Trainer: {trainerId: string};
  FacilityClients: {trainerId?: string} | undefined;
};

export const adminScreens: ScreensOf<AdminRoutes> = {
  Trainers: TrainersScreen,
  Trainer: TrainerScreen,
  FacilityClients: FacilityClientsScreen,
};
