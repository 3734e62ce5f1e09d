import type {Services} from '../services';

// SEAM
export async function sweepMedia(_services: Services): Promise<void> {}
