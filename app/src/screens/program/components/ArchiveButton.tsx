import type {FacilityExercise} from '@plumbline/core';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {showFailure, showToast} from '../../../components/toast';
import {useExerciseCommands} from '../../../hooks/exercises';

export function ArchiveButton({id, archived}: FacilityExercise): ReactNode {
  const {t} = useTranslation('program');
  const {patch} = useExerciseCommands();
  const [busy, setBusy] = useState(false);

  async function toggle(): Promise<void> {
    setBusy(true);
    await patch(id, {archived: !archived}).then(
      () =>
        showToast(t(archived ? 'own.restoredToast' : 'own.archivedToast'), () =>
          patch(id, {archived}).catch(showFailure),
        ),
      showFailure,
    );
    setBusy(false);
  }

  return (
    <Button
      variant="card"
      icon={archived ? ArchiveRestore : Archive}
      label={t(archived ? 'own.restore' : 'own.archive')}
      busy={busy}
      onPress={toggle}
    />
  );
}
