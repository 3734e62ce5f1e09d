import type {Api, Services} from '../services';

// SEAM
export function lectureRoutes(_api: Api, _services: Services): void {}
