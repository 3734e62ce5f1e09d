import {
  CATEGORIES,
  precautionAgainst,
  type Category,
  type Precautions,
  type ProgramItem,
} from '@plumbline/core';
import {compact, isEqual} from 'es-toolkit';
import {intersection, sortBy} from 'es-toolkit';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import {memo, useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useMe} from '../../../hooks/me';
import {useVoice} from '../../../hooks/useVoice';
import {useNavigate} from '../../../navigation/useNavigate';
import {findExercise, itemWords} from '../exerciseWords';
import {ExerciseThumbnail} from './ExerciseThumbnail';

interface RowOptions {
  precautions?: Precautions;
  onOptions?: (item: ProgramItem) => void;
}

function ItemRow({item, precautions, onOptions}: RowOptions & {item: ProgramItem}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const navigation = useNavigate();
  const {exercises} = useMe();
  const {exerciseId} = item;
  const {name, dose, frequency, reason, poses} = itemWords(item, voice, exercises);
  const exercise = findExercise(exerciseId, t, exercises);
  const precaution = exercise && precautions && precautionAgainst(exercise, precautions);
  return (
    <Row
      leading={<ExerciseThumbnail poses={poses} />}
      title={name}
      detail={
        <>
          {compact([dose, frequency, reason]).join('\n')}
          {item.note ? <Text variant="caption" colour="ink">{`\n${item.note}`}</Text> : null}
          {precaution && (
            <Text
              variant="label"
              colour="severe">{`\n${t(`program:precautions.${precaution}`)}`}</Text>
          )}
        </>
      }
      onPress={() => navigation.navigate('Exercise', {exerciseId})}
      controls={
        onOptions && (
          <IconButton
            variant="bare"
            label={t('program:item.options', {name})}
            icon={EllipsisVertical}
            onPress={() => onOptions(item)}
          />
        )
      }
    />
  );
}

// Compared by value, because a save or a sync hands back copies of unchanged items.
const SteadyItemRow = memo(ItemRow, isEqual);

/** Enough to fill the screen. The rest of a long program follows a frame later. */
const FIRST_ROWS = 7;

/** A card for each category. Without the two handlers it is read-only, and leaves out empty ones. */
export function ProgramGroups({
  items,
  onAdd,
  ...options
}: RowOptions & {items: ProgramItem[]; onAdd?: (category: Category) => void}): ReactNode {
  const {t} = useTranslation('program');
  const rows = useDeferredValue(Infinity, FIRST_ROWS);
  const drawn = sortBy(items, [({category}) => CATEGORIES.indexOf(category)]).slice(0, rows);
  return CATEGORIES.map(category => {
    const title = t(`categories.${category}`);
    const group = items.filter(item => item.category === category);
    if (group.length === 0 && !onAdd) return null;
    return (
      <Card
        key={category}
        title={title}
        action={
          onAdd && (
            <IconButton
              variant="link"
              label={t('addTo', {category: title})}
              icon={Plus}
              onPress={() => onAdd(category)}
            />
          )
        }>
        {group.length === 0 ? (
          <Text variant="caption">{t('emptyGroup')}</Text>
        ) : (
          <Rows>
            {intersection(group, drawn).map((item, place) => (
              <SteadyItemRow key={place} item={item} {...options} />
            ))}
          </Rows>
        )}
      </Card>
    );
  });
}
