import type {Api, Services} from '../services';

// SEAM
export function directoryRoutes(_api: Api, _services: Services): void {}
