import type {DocumentParts} from '@plumbline/app/src/native/documents/parts';

// SEAM
export const browserDocumentParts = {} as DocumentParts;
