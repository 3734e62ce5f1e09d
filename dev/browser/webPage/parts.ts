import type {WebPageParts} from '@plumbline/app/src/native/webPage/parts';

// SEAM
export const browserWebPageParts = {} as WebPageParts;
