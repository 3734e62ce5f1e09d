import type {Demo} from '../demo';

// SEAM
export function addPrograms(_demo: Demo): void {}
