import {
  reviewChange,
  type Assessment,
  type ReviewEdit,
  type ReviewedFinding,
} from '@plumbline/core';
import {showToast} from '../components/toast';
import {useSave} from './clients';

/** Sends an assessment to analysis, for the first time or as a retry. Its values are already in the outbox. */
export function useSendToAnalysis({clientId, id}: Assessment): () => Promise<boolean> {
  const save = useSave();
  return () => save(clientId, {op: 'analyse', assessmentId: id, measurements: []});
}

/** Saves the trainer's word on a finding, and says so with an Undo. */
export function useReview(
  clientId: string,
): (finding: ReviewedFinding, edit: ReviewEdit, news: string) => Promise<boolean> {
  const save = useSave();
  return async (finding, edit, news) => {
    const saved = await save(clientId, reviewChange(finding, edit));
    if (saved) showToast(news, () => save(clientId, reviewChange(finding)));
    return saved;
  };
}
