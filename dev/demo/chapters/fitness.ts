import type {Demo} from '../demo';

// SEAM
export function addFitness(_demo: Demo): void {}
