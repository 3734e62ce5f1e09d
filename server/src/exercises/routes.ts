import type {Api, Services} from '../services';

// SEAM
export function exerciseRoutes(_api: Api, _services: Services): void {}
