import type {Bundle, ProgramItem} from '@plumbline/core';

// SEAM
export function useHandout(_bundle: Bundle): {
  busy: boolean;
  share: (items: ProgramItem[]) => Promise<void>;
} {
  return {busy: false, share: () => Promise.resolve()};
}

export function useReport(_bundle: Bundle): {
  busy: boolean;
  share: (assessmentId: string) => Promise<void>;
} {
  return {busy: false, share: () => Promise.resolve()};
}
