import Check from 'lucide-react-native/icons/check';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {IconBadge} from '../../../components/Icon';
import {Row, Rows} from '../../../components/Row';
import {Sheet} from '../../../components/Sheet';
import {chosen, removed, type Editing} from './editing';
import {pointTitle} from './pointNames';

interface Props {
  editing: Editing;
  onChange: (editing: Editing) => void;
  onClose: () => void;
}

/** Every point of the picture: go back to one that was skipped, or take one away. */
export function PointList({editing, onChange, onClose}: Props): ReactNode {
  const {t} = useTranslation('posture');
  return (
    <Sheet title={t('editor.allPoints')} onClose={onClose}>
      <Rows>
        {editing.names.map(name => {
          const title = pointTitle(name, t);
          const isPlaced = editing.markup.points.some(point => point.name === name);
          return (
            <Row
              key={name}
              title={title}
              detail={t(isPlaced ? 'editor.isPlaced' : 'editor.notPlaced')}
              leading={
                <IconBadge
                  shape={isPlaced ? Check : Crosshair}
                  tone={isPlaced ? 'good' : 'neutral'}
                  size={32}
                />
              }
              onPress={() => {
                onChange(chosen(editing, name));
                onClose();
              }}
              controls={
                isPlaced && (
                  <IconButton
                    variant="bare"
                    icon={Trash}
                    label={t('editor.removePoint', {point: title})}
                    onPress={() => onChange(removed(editing, name))}
                  />
                )
              }
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}
