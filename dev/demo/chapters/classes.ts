import type {Demo} from '../demo';

// SEAM
export function addClasses(_demo: Demo): void {}
