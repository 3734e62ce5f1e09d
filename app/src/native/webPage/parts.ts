// SEAM
export interface WebPageParts {}
