import {trainsClient, type Bundle, type Category} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {EmptyState, Notice} from '../../components/States';
import {useMe} from '../../hooks/me';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useNavigate} from '../../navigation/useNavigate';
import {EarlierPrograms} from './components/EarlierPrograms';
import {ExercisePicker} from './components/ExercisePicker';
import {HandoutButton} from './components/HandoutButton';
import {ItemSheet} from './components/ItemSheet';
import {OffersCard} from './components/OffersCard';
import {ProgramGroups} from './components/ProgramGroups';
import {ProgramHeading} from './components/ProgramHeading';
import {useProgramDraft} from './useProgramDraft';

export function ProgramTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('program');
  const navigation = useNavigate();
  const mayEdit = trainsClient(useMe().profile, bundle.client);
  const draft = useProgramDraft(bundle);
  const [addingTo, setAddingTo] = useState<Category | 'all'>();
  const [openPlace, setOpenPlace] = useState<number>();
  useLeaveGuard(draft);

  const {items, isDirty, precautions} = draft;
  const openItem = openPlace === undefined ? undefined : items[openPlace];
  const held = [...precautions.held].map(region => t(`common:regions.${region}`));
  const isEmpty = items.length === 0 && !isDirty;
  const needsSaving = mayEdit && !isEmpty && (isDirty || !draft.saved);
  const emptyReason = held.length > 0 ? 'held' : 'message';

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
      {held.length > 0 && (
        <Notice tone="severe" text={t('held.notice', {regions: held.join(', ')})}>
          <Button
            variant="link"
            label={t('held.open')}
            onPress={() =>
              navigation.navigate('ClientDetail', {clientId: bundle.client.id, screen: 'Findings'})
            }
          />
        </Notice>
      )}
      {!isEmpty && <ProgramHeading {...draft} />}
      {mayEdit && !isDirty && draft.offers.length > 0 && <OffersCard {...draft} />}
      {isEmpty ? (
        <EmptyState
          icon={Dumbbell}
          title={t('empty.title')}
          message={t(`empty.${mayEdit ? emptyReason : 'readOnly'}`)}
          action={
            mayEdit ? {label: t('empty.action'), onPress: () => setAddingTo('all')} : undefined
          }
        />
      ) : (
        <ProgramGroups
          items={items}
          precautions={precautions}
          onAdd={mayEdit ? setAddingTo : undefined}
          onOptions={mayEdit ? item => setOpenPlace(items.indexOf(item)) : undefined}
        />
      )}
      <EarlierPrograms programs={draft.earlier} />
      {addingTo && (
        <ExercisePicker {...draft} category={addingTo} onClose={() => setAddingTo(undefined)} />
      )}
      {openItem && (
        <ItemSheet
          key={openItem.exerciseId}
          {...draft}
          item={openItem}
          onClose={() => setOpenPlace(undefined)}
        />
      )}
    </Screen>
  );
}
