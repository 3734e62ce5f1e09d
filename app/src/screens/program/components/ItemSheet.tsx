import {useState, type ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {sheetQuestion} from '../../../components/SheetQuestion';
import {useMe} from '../../../hooks/me';
import {useForm} from '../../../hooks/useForm';
import {useVoice} from '../../../hooks/useVoice';
import {checkDoseForm, doseValuesOf} from '../doseForm';
import {itemWords} from '../exerciseWords';
import type {EditItems} from '../useProgramDraft';
import {DoseFields} from './DoseFields';
import {ItemActions, replacing, type ItemEditing} from './ItemActions';

/** What can be done to one item. The dose form takes the menu's place, as iOS shows one modal at a time. */
export function ItemSheet({
  item,
  items,
  edit,
  onClose,
}: ItemEditing & {onClose: () => void}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const {name} = itemWords(item, voice, useMe().exercises);
  const [stage, setStage] = useState<'menu' | 'form' | 'leaving'>('menu');
  const editAndClose: EditItems = change => {
    edit(change);
    onClose();
  };
  const form = useForm({
    initialValues: doseValuesOf(item),
    check: values => checkDoseForm(item, values),
    onSubmit: edited => Promise.resolve(editAndClose(replacing(item, edited))),
  });

  if (stage === 'leaving') {
    const question = sheetQuestion({
      title: t('leave.title'),
      message: t('leave.message'),
      cancelLabel: t('leave.stay'),
      action: {label: t('discard'), onPress: onClose},
      onCancel: () => setStage('form'),
    });
    return <Sheet {...question} />;
  }

  return (
    <Sheet
      title={name}
      onClose={form.isDirty ? () => setStage('leaving') : onClose}
      dock={
        stage === 'form' && <Button className="flex-1" label={t('done')} onPress={form.submit} />
      }>
      {stage === 'menu' ? (
        <ItemActions
          item={item}
          items={items}
          edit={editAndClose}
          onEditDose={() => setStage('form')}
        />
      ) : (
        <DoseFields form={form} exerciseId={item.exerciseId} />
      )}
    </Sheet>
  );
}
