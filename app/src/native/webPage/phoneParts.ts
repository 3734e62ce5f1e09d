import type {WebPageParts} from './parts';

// SEAM
export const phoneWebPageParts = {} as WebPageParts;
