import type {Api, Services} from '../services';

// SEAM
export function statsRoutes(_api: Api, _services: Services): void {}
