import type {Demo} from '../demo';

// SEAM
export function addHistory(_demo: Demo): void {}
