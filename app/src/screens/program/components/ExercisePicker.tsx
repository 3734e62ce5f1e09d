import {MAX_PROGRAM_ITEMS, precautionAgainst, programItemFor, type Category} from '@plumbline/core';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/Icon';
import {Overlay} from '../../../components/Overlay';
import {Row} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {kindWords, type ShownExercise} from '../exerciseWords';
import type {ProgramDraft} from '../useProgramDraft';
import {ExerciseFinder} from './ExerciseFinder';
import {ExerciseThumbnail} from './ExerciseThumbnail';

interface Props extends Pick<ProgramDraft, 'items' | 'edit' | 'precautions'> {
  category: Category | 'all';
  onClose: () => void;
}

/** The library over the program, where each tap puts an exercise in or takes it out again. */
export function ExercisePicker({category, items, edit, precautions, onClose}: Props): ReactNode {
  const {t} = useTranslation('program');
  // So that an exercise unticked by mistake comes back with its dose and note.
  const [opened] = useState(items);
  const isFull = items.length >= MAX_PROGRAM_ITEMS;

  function renderRow(exercise: ShownExercise): ReactNode {
    const isThis = ({exerciseId}: {exerciseId: string}): boolean => exerciseId === exercise.id;
    const isIn = items.some(isThis);
    const precaution = precautionAgainst(exercise, precautions);
    return (
      <Pressable
        role="checkbox"
        aria-checked={isIn}
        disabled={isFull && !isIn}
        className="active:opacity-60"
        onPress={() =>
          edit(all =>
            isIn
              ? all.filter(item => !isThis(item))
              : [...all, opened.find(isThis) ?? programItemFor(exercise)],
          )
        }>
        <Row
          singleLine
          leading={<ExerciseThumbnail poses={exercise.poses} />}
          title={exercise.name}
          detail={
            precaution ? (
              <Text variant="label" colour="severe">
                {t(`precautions.${precaution}`)}
              </Text>
            ) : (
              kindWords(exercise, t)
            )
          }
          trailing={
            <IconBadge shape={isIn ? Check : Plus} tone={isIn ? 'good' : 'accent'} size={34} />
          }
        />
      </Pressable>
    );
  }

  return (
    <Overlay title={t('library.pick')} onClose={onClose} className="justify-end">
      <View className="w-full max-w-[640px] flex-1 gap-2.5 rounded-t-[26px] bg-well px-3 pt-2.5">
        <View className="flex-row items-center gap-3 px-2">
          <Text role="heading" variant="heading" className="flex-1">
            {t('library.pick')}
          </Text>
          <Button variant="link" label={t('common:done')} onPress={onClose} />
        </View>
        {isFull && <Notice tone="mild" text={t('full', {most: MAX_PROGRAM_ITEMS})} />}
        <ExerciseFinder initialCategory={category} renderRow={renderRow} />
      </View>
    </Overlay>
  );
}
