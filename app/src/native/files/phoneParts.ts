import type {FileParts} from './parts';

// SEAM
export const phoneFileParts = {} as FileParts;
