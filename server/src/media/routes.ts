import type {Api, Services} from '../services';

// SEAM
export function mediaRoutes(_api: Api, _services: Services): void {}
