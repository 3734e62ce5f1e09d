import type {Api, Services} from '../services';

// SEAM
export function classRoutes(_api: Api, _services: Services): void {}
