import {EFFORTS, itemVersion, withItemMoved, type ProgramItem} from '@plumbline/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Rows} from '../../../components/Row';
import {showToast} from '../../../components/toast';
import {useMe} from '../../../hooks/me';
import {doseWords, findExercise} from '../exerciseWords';
import type {EditItems} from '../useProgramDraft';

const EFFORT_ICONS = {easier: TrendingDown, harder: TrendingUp};
const MOVES = [
  {name: 'up', by: -1, icon: ArrowUp},
  {name: 'down', by: 1, icon: ArrowDown},
] as const;

export interface ItemEditing {
  item: ProgramItem;
  items: ProgramItem[];
  edit: EditItems;
}

export function replacing(old: ProgramItem, replacement: ProgramItem): Parameters<EditItems>[0] {
  return items => items.map(each => (each === old ? replacement : each));
}

export function ItemActions({
  item,
  items,
  edit,
  onEditDose,
}: ItemEditing & {onEditDose: () => void}): ReactNode {
  const {t} = useTranslation('program');
  const {exercises} = useMe();
  const isTaken = ({exerciseId}: ProgramItem): boolean =>
    items.some(other => other !== item && other.exerciseId === exerciseId);

  function swapFor(version: ProgramItem): void {
    edit(replacing(item, version));
    showToast(t('item.swapped'), () => edit(replacing(version, item)));
  }

  function remove(): void {
    const place = items.indexOf(item);
    edit(all => all.filter(other => other !== item));
    showToast(t('item.removed'), () =>
      edit(all => {
        // It may have been added again from the library in the meantime.
        const others = all.filter(({exerciseId}) => exerciseId !== item.exerciseId);
        return [...others.slice(0, place), item, ...others.slice(place)];
      }),
    );
  }

  return (
    <Rows>
      <Row icon={Pencil} title={t('item.edit')} detail={doseWords(item, t)} onPress={onEditDose} />
      {EFFORTS.map(effort => {
        const version = itemVersion(item, effort);
        if (!version || isTaken(version)) return null;
        const isSameExercise = version.exerciseId === item.exerciseId;
        return (
          <Row
            key={effort}
            icon={EFFORT_ICONS[effort]}
            title={t(`item.${effort}`)}
            detail={
              isSameExercise
                ? doseWords(version, t)
                : findExercise(version.exerciseId, t, exercises)?.name
            }
            trailing={false}
            onPress={() => swapFor(version)}
          />
        );
      })}
      {MOVES.map(({name, by, icon}) => {
        const moved = withItemMoved(items, item, by);
        return (
          moved && (
            <Row
              key={name}
              icon={icon}
              title={t(`item.${name}`)}
              trailing={false}
              onPress={() => edit(() => moved)}
            />
          )
        );
      })}
      <Row destructive icon={Trash} title={t('common:remove')} trailing={false} onPress={remove} />
    </Rows>
  );
}
