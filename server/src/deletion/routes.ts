import type {Api, Services} from '../services';

// SEAM
export function deletionRoutes(_api: Api, _services: Services): void {}
