import type {FileParts} from '@plumbline/app/src/native/files/parts';

// SEAM
export const browserFileParts = {} as FileParts;
