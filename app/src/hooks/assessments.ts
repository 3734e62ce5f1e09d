import {
  PRESETS,
  subjectOf,
  toInstant,
  type Assessment,
  type Bundle,
  type Change,
  type NewFields,
  type Subject,
  type ValueInput,
  type ValueKind,
} from '@plumbline/core';
import {useCallback, useMemo, useState} from 'react';
import {newId} from '../lib/newId';
import {useSave} from './clients';
import {useFacility, useMe} from './me';

/** An assessment being filled in. It is what the rules take, so `analyse(draft)` gives live findings. */
export interface AssessmentDraft extends Subject {
  /** False until something has been saved: opening a capture screen and leaving makes no record. */
  isStored: boolean;
  /** Saves changes, creating the assessment first if need be. Shows any failure. */
  save: (...changes: Change[]) => Promise<boolean>;
  /** Sets one value, or removes it when given null. */
  put: <K extends ValueKind>(kind: K, key: string, value: ValueInput<K> | null) => Promise<boolean>;
}

type DraftKind = Pick<NewFields<'assessments'>, 'type' | 'dynamicTest' | 'side'>;

/** Opens the named assessment; without a name, today's draft of this kind or else a new one. */
export function useAssessmentDraft(
  bundle: Bundle,
  {type, dynamicTest = null, side = 'none'}: DraftKind,
  assessmentId?: string,
): AssessmentDraft {
  const saveChanges = useSave();
  const actorId = useMe().profile.id;
  const {id: facilityId, timeZone} = useFacility();
  const clientId = bundle.client.id;

  // Each kind's assessment is chosen once, so the screen stays with it past midnight or an analysis.
  const [chosen] = useState(() => new Map<string, Assessment>());
  const choice = [clientId, assessmentId, type, dynamicTest, side].join();
  let opened = chosen.get(choice);
  if (!opened) {
    const id = newId();
    const presets = PRESETS.assessments(
      {writeId: id, actorId, facilityId, timeZone, at: toInstant(Date.now())},
      actorId,
    );
    const blank = {...presets, id, clientId, type, dynamicTest, side} as Assessment;
    const resumes = (other: Assessment): boolean =>
      (['status', 'date', 'trainerId', 'type', 'dynamicTest', 'side'] as const).every(
        field => other[field] === blank[field],
      );
    opened =
      bundle.assessments.find(other =>
        assessmentId ? other.id === assessmentId : resumes(other),
      ) ?? blank;
    chosen.set(choice, opened);
  }

  const {id} = opened;
  const stored = bundle.assessments.find(other => other.id === id);
  const assessment = stored ?? opened;
  const isStored = stored !== undefined;

  const save = useCallback(
    (...changes: Change[]) => {
      // Creating an assessment that is already there changes nothing, so quick saves cannot double it.
      const create: Change = {
        op: 'create',
        resource: 'assessments',
        id,
        fields: {type, dynamicTest, side},
      };
      return saveChanges(clientId, ...(isStored ? [] : [create]), ...changes);
    },
    [saveChanges, clientId, id, isStored, type, dynamicTest, side],
  );

  return useMemo(
    () => ({
      ...subjectOf(bundle, assessment),
      isStored,
      save,
      put: (kind, key, value) => save({op: 'put', kind, assessmentId: id, key, value} as Change),
    }),
    [bundle, assessment, id, isStored, save],
  );
}
