import type {Demo} from '../demo';

// SEAM
export function addPractice(_demo: Demo): void {}
