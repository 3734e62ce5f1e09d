import type {Demo} from '../demo';

// SEAM
export function addSpecialTests(_demo: Demo): void {}
