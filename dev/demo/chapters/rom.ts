import type {Demo} from '../demo';

// SEAM
export function addRom(_demo: Demo): void {}
