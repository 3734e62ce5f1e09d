import {authRoutes} from './auth/routes';
import {classRoutes} from './classes/routes';
import {deletionRoutes} from './deletion/routes';
import {directoryRoutes} from './directory/routes';
import {exerciseRoutes} from './exercises/routes';
import {facilityRoutes} from './facilities/routes';
import {serviceRoutes} from './http/serviceRoutes';
import {lectureRoutes} from './lectures/routes';
import {meRoutes} from './me/routes';
import {mediaRoutes} from './media/routes';
import {deletedClientRoutes} from './records/deletedRoutes';
import {recordReadRoutes} from './records/readRoutes';
import {recordWriteRoutes} from './records/writeRoutes';
import type {Api, Services} from './services';
import {statsRoutes} from './stats/routes';
import {syncRoutes} from './sync/routes';
import {trainerRoutes} from './trainers/routes';
import {transferRoutes} from './transfer/routes';

export const FEATURES: ((api: Api, services: Services) => Promise<void> | void)[] = [
  serviceRoutes,
  authRoutes,
  meRoutes,
  deletionRoutes,
  facilityRoutes,
  trainerRoutes,
  directoryRoutes,
  syncRoutes,
  deletedClientRoutes,
  recordReadRoutes,
  recordWriteRoutes,
  mediaRoutes,
  exerciseRoutes,
  transferRoutes,
  statsRoutes,
  lectureRoutes,
  classRoutes,
];
