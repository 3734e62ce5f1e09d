import type {Demo} from '../demo';

// SEAM
export function addLectures(_demo: Demo): void {}
