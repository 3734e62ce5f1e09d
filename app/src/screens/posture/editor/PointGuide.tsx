import type {MediaView} from '@plumbline/core';
import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconBadge} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {Editing} from './editing';
import {PointFigure} from './PointFigure';
import {pointHint, pointTitle} from './pointNames';

interface Props {
  editing: Editing;
  view: MediaView;
  onSkip: () => void;
}

/** Says which point comes next, and shows it on a small figure. */
export function PointGuide({editing: {names, target, markup}, view, onSkip}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const total = names.length;

  if (!target) {
    return (
      <View className="flex-row items-center gap-3 px-2">
        <IconBadge shape={Check} tone="good" size={44} />
        <View aria-live="polite" className="flex-1">
          <Text variant="action">{t('editor.placed', {placed: markup.points.length, total})}</Text>
          <Text variant="caption">{t('editor.adjust')}</Text>
        </View>
      </View>
    );
  }
  return (
    <View className="flex-row items-center gap-3 pr-1">
      <PointFigure name={target} view={view} />
      <View aria-live="polite" className="flex-1">
        <Text variant="chip" colour="accent">
          {t('editor.step', {step: names.indexOf(target) + 1, total})}
        </Text>
        <Text variant="heading">{pointTitle(target, t)}</Text>
        <Text variant="caption">{pointHint(target, view, t)}</Text>
      </View>
      <Button variant="link" label={t('common:skip')} onPress={onSkip} />
    </View>
  );
}
