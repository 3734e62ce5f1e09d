import type {Demo} from '../demo';

// SEAM
export function addPosture(_demo: Demo): void {}
