import {
  clientFindings,
  currentSuggestion,
  type Bundle,
  type ProgramItem,
  type ReviewedFinding,
} from '@plumbline/core';
import {useMemo, useState} from 'react';
import {useToday} from '../../hooks/me';

const INPUTS = ['client', 'assessments', 'bodies', 'findings', 'media', 'suggestion'] as const;

/** A client's current findings and what they suggest. Saving a program or a booking reworks neither. */
export function useSuggestion(bundle: Bundle): {
  current: ReviewedFinding[];
  suggestion: ProgramItem[];
} {
  const today = useToday();
  const [assessed, setAssessed] = useState(bundle);
  if (INPUTS.some(part => bundle[part] !== assessed[part])) setAssessed(bundle);
  return useMemo(() => {
    const {current} = clientFindings(assessed);
    return {current, suggestion: currentSuggestion(assessed, today, current)};
  }, [assessed, today]);
}
