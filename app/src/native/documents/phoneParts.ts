import type {DocumentParts} from './parts';

// SEAM
export const phoneDocumentParts = {} as DocumentParts;
