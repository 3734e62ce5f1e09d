import {markupOf, type Side} from '@plumbline/core';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {useDevice} from '../../../native/device';
import {Step} from '../capture/Step';
import {MissingFile} from '../picture/MissingFile';
import {readingsOf, slotOf, type PictureSet, type ShownPicture} from '../picture/pictureSet';
import {Stage} from '../picture/Stage';
import {nudged, placed, skipped, startEditing, turned, withPoints} from './editing';
import {EditorCanvas} from './EditorCanvas';
import {LiveFindings} from './LiveFindings';
import {PointGuide} from './PointGuide';
import {PointList} from './PointList';
import {StraightenControl} from './StraightenControl';
import {ViewWarning} from './ViewWarning';

const ARROWS = [
  ['left', ArrowLeft, {x: -1, y: 0}],
  ['up', ArrowUp, {x: 0, y: -1}],
  ['down', ArrowDown, {x: 0, y: 1}],
  ['right', ArrowRight, {x: 1, y: 0}],
] as const;

/** A run of nudges, or one slide of Straighten, is saved once. */
const SAVE_AFTER_MS = 300;

interface Props {
  picture: ShownPicture;
  set: PictureSet;
  /** The points to be placed, in order. */
  names: string[];
  side?: Side;
  onDone: () => void;
}

/** The one editor for posture photos and for the marked frame of a clip. It saves as it goes. */
export function LandmarkEditor({picture: stored, set, names, side, onDone}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const {vibrate} = useDevice();
  const [editing, setEditing] = useState(() => startEditing(names, markupOf(stored)));
  const [saved, setSaved] = useState(editing.markup);
  const [tool, setTool] = useState<'points' | 'straighten' | 'list'>('points');

  const picture = {...stored, ...editing.markup};
  const isStraightening = tool === 'straighten';

  async function save(): Promise<boolean> {
    const isSaved = editing.markup === saved || (await set.mark(stored, editing.markup));
    if (isSaved) setSaved(editing.markup);
    return isSaved;
  }

  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => void saveLatest(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [editing.markup, saved]);

  return (
    <Step
      title={t(`${stored.kind}.names.${slotOf(stored.view)}`)}
      onBack={() => void save().then(onDone)}
      action={
        <IconButton
          icon={Undo2}
          label={t('common:undo')}
          disabled={!editing.before}
          onPress={() => setEditing(now => now.before ?? now)}
        />
      }
      dock={
        <>
          <View className="flex-row items-center gap-1.5">
            {ARROWS.map(([name, icon, way]) => (
              <IconButton
                key={name}
                variant="tinted"
                icon={icon}
                label={t(`editor.nudge.${name}`)}
                disabled={!editing.selected}
                onPress={() => setEditing(now => nudged(now, way, stored))}
              />
            ))}
          </View>
          <Button
            label={t('common:done')}
            onPress={async () => (await save()) && onDone()}
            className="flex-1"
          />
        </>
      }>
      {/* Both strips keep their height, so that the picture never moves under the finger. */}
      <View className="min-h-[84px] justify-center">
        {isStraightening ? (
          <StraightenControl
            degrees={picture.straightenDeg}
            onChange={degrees => setEditing(now => turned(now, degrees))}
          />
        ) : (
          <PointGuide editing={editing} view={stored.view} onSkip={() => setEditing(skipped)} />
        )}
      </View>
      <Stage className="flex-1">
        {stage =>
          picture.uri ? (
            <EditorCanvas
              stage={stage}
              stored={stored}
              side={side}
              editing={isStraightening ? {...editing, target: null} : editing}
              onDrop={point => {
                vibrate('tick');
                setEditing(now => placed(now, point));
              }}>
              <IconButton
                variant={isStraightening ? 'primary' : 'card'}
                icon={RotateCwSquare}
                label={t(isStraightening ? 'editor.backToPoints' : 'editor.straighten')}
                onPress={() => setTool(isStraightening ? 'points' : 'straighten')}
              />
              <IconButton
                icon={ListChecks}
                label={t('editor.allPoints')}
                onPress={() => setTool('list')}
              />
            </EditorCanvas>
          ) : (
            <MissingFile picture={picture} />
          )
        }
      </Stage>
      <View className="min-h-[60px] justify-center">
        <ViewWarning
          picture={picture}
          onSwap={points => setEditing(now => withPoints(now, points))}
          onTurn={view => set.turn(stored, view)}>
          <LiveFindings kind={stored.kind} readings={readingsOf(picture, side)} />
        </ViewWarning>
      </View>
      {tool === 'list' && (
        <PointList editing={editing} onChange={setEditing} onClose={() => setTool('points')} />
      )}
    </Step>
  );
}
