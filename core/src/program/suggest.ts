import type {Day} from '../calendar';
import type {Bundle, ProgramItem} from '../records';

// SEAM: replaced by the real suggestion.
export function suggestProgram(bundle: Bundle, _today: Day): ProgramItem[] {
  return bundle.suggestion;
}
