import {trainsClient, type Bundle, type Category, type ProgramItem} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/States';
import {useMe} from '../../hooks/me';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useIsDeleted} from '../clients/useIsDeleted';
import {ClientHeader} from '../clients/components/ClientHeader';
import {EarlierPrograms} from './components/EarlierPrograms';
import {ExercisePicker} from './components/ExercisePicker';
import {HandoutButton} from './components/HandoutButton';
import {HeldRegionsCard} from './components/HeldRegionsCard';
import {ItemSheet} from './components/ItemSheet';
import {OffersCard} from './components/OffersCard';
import {ProgramGroups} from './components/ProgramGroups';
import {ProgramHeading} from './components/ProgramHeading';
import {heldWords} from './heldWords';
import {useProgramDraft} from './useProgramDraft';

export function ProgramTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('program');
  const mayEdit = trainsClient(useMe().profile, bundle.client);
  const draft = useProgramDraft(bundle);
  const [addingTo, setAddingTo] = useState<Category | 'all'>();
  const [opened, setOpened] = useState<ProgramItem>();
  const isDeleted = useIsDeleted(bundle.client.id);
  useLeaveGuard({...draft, isDirty: draft.isDirty && !isDeleted});

  const {items, isDirty, precautions} = draft;
  const openItem = items.find(
    ({exerciseId, side}) => exerciseId === opened?.exerciseId && side === opened.side,
  );
  const isEmpty = items.length === 0 && !isDirty;
  const needsSaving = mayEdit && !isEmpty && (isDirty || !draft.saved);
  const emptyReason = precautions.held.size > 0 ? 'held' : 'message';

  return (
    <Screen
      title={bundle.client.name}
      action={<HandoutButton bundle={bundle} items={items} />}
      dock={
        needsSaving && (
          <>
            {isDirty && (
              <Button
                variant="quiet"
                className="flex-1"
                label={t('common:discard')}
                onPress={draft.discard}
              />
            )}
            <Button
              className="flex-1"
              label={t('save')}
              busy={draft.isSubmitting}
              onPress={draft.save}
            />
          </>
        )
      }>
      <ClientHeader chart={bundle} />
      <HeldRegionsCard clientId={bundle.client.id} held={precautions.held} />
      {!isEmpty && <ProgramHeading {...draft} />}
      {mayEdit && !isDirty && draft.offers.length > 0 && <OffersCard {...draft} />}
      {isEmpty ? (
        <EmptyState
          icon={Dumbbell}
          title={t('empty.title')}
          message={t(`empty.${mayEdit ? emptyReason : 'readOnly'}`, heldWords(precautions.held, t))}
          action={
            mayEdit ? {label: t('empty.action'), onPress: () => setAddingTo('all')} : undefined
          }
        />
      ) : (
        <ProgramGroups
          items={items}
          precautions={precautions}
          onAdd={mayEdit ? setAddingTo : undefined}
          onOptions={mayEdit ? setOpened : undefined}
        />
      )}
      <EarlierPrograms programs={draft.earlier} />
      {addingTo && (
        <ExercisePicker {...draft} category={addingTo} onClose={() => setAddingTo(undefined)} />
      )}
      {openItem && <ItemSheet {...draft} item={openItem} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
