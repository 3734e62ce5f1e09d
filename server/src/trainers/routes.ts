import type {Api, Services} from '../services';

// SEAM
export function trainerRoutes(_api: Api, _services: Services): void {}
