import type {Services} from '../services';

// SEAM
export async function sweepDeletedAccounts(_services: Services): Promise<void> {}
