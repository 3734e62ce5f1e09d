// SEAM
export interface FileParts {}
