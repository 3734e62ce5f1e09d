import type {Api, Services} from '../services';

// SEAM
export function transferRoutes(_api: Api, _services: Services): void {}
