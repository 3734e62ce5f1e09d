import {
  precautionsFor,
  programOffers,
  programSaveChange,
  programsNewestFirst,
  withOffersAccepted,
  type Bundle,
  type Precautions,
  type Program,
  type ProgramItem,
  type ProgramOffer,
} from '@plumbline/core';
import {difference, isEqual} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toast';
import {useSave} from '../../hooks/clients';
import {useFacility, useToday} from '../../hooks/me';
import {newId} from '../../lib/newId';
import {useSuggestion} from './useSuggestion';

export type EditItems = (change: (items: ProgramItem[]) => ProgramItem[]) => void;

export interface ProgramDraft {
  /** Without a saved program, the draft starts from the suggestion. */
  saved: Program | undefined;
  earlier: Program[];
  items: ProgramItem[];
  hasFindings: boolean;
  precautions: Precautions;
  /** Suggested changes to the saved program that the trainer has not answered. */
  offers: ProgramOffer[];
  isDirty: boolean;
  isSubmitting: boolean;
  edit: EditItems;
  discard: () => void;
  save: () => Promise<void>;
  /** Makes these changes and turns down the other offers. */
  answerOffers: (accepted: ProgramOffer[]) => Promise<void>;
}

const keysOf = (offers: ProgramOffer[]): string[] => offers.map(({key}) => key);

export function useProgramDraft(bundle: Bundle): ProgramDraft {
  const {t} = useTranslation('program');
  const saveChange = useSave();
  const today = useToday();
  const {timeZone} = useFacility();
  const [draft, setDraft] = useState<{begunFrom: ProgramItem[]; items: ProgramItem[]} | null>(null);
  const [isSubmitting, setSubmitting] = useState(false);
  const {current, suggestion} = useSuggestion(bundle);

  const [saved, ...earlier] = programsNewestFirst(bundle);
  const untouched = saved?.items ?? suggestion;
  const items = draft?.items ?? untouched;
  const openOffersFor = (program: ProgramItem[]): ProgramOffer[] =>
    programOffers(program, suggestion, current).filter(({key}) => !saved?.declined.includes(key));

  async function store(newItems: ProgramItem[], leftOpen: ProgramOffer[]): Promise<boolean> {
    const declined = difference(
      keysOf(programOffers(newItems, suggestion, current)),
      keysOf(leftOpen),
    );
    const change = programSaveChange(
      saved,
      {items: newItems, declined},
      {newId: newId(), today, timeZone},
    );
    setSubmitting(true);
    const stored = await saveChange(bundle.client.id, change);
    setSubmitting(false);
    // An edit made while this one was being stored stays a draft.
    if (stored) setDraft(latest => (latest === draft ? null : latest));
    return stored;
  }

  async function declineAll({id, declined}: Program): Promise<void> {
    if (!(await store(untouched, []))) return;
    showToast(t('offers.declined'), () =>
      saveChange(bundle.client.id, {op: 'patch', resource: 'programs', id, fields: {declined}}),
    );
  }

  return {
    saved,
    earlier,
    items,
    hasFindings: current.length > 0,
    precautions: precautionsFor(current),
    offers: saved ? openOffersFor(saved.items) : [],
    isDirty: !isEqual(items, untouched),
    isSubmitting,
    edit: change =>
      setDraft(latest => {
        const edited = change(latest?.items ?? untouched);
        return isEqual(edited, untouched) ? null : {begunFrom: untouched, ...latest, items: edited};
      }),
    discard: () => {
      setDraft(null);
      showToast(t('discarded'), () => setDraft(draft));
    },
    save: async () => {
      // Only what the trainer's own edits undid counts as turned down.
      if (await store(items, openOffersFor(draft?.begunFrom ?? untouched))) showToast(t('saved'));
    },
    answerOffers: async accepted => {
      if (saved && accepted.length === 0) return declineAll(saved);
      if (await store(withOffersAccepted(untouched, accepted), [])) showToast(t('saved'));
    },
  };
}
