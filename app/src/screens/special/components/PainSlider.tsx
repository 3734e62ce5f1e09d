import {MAX_PAIN} from '@plumbline/core';
import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/Theme';

interface Props {
  /** The test's name and side, for screen readers. */
  test: string;
  stored: number;
  onSave: (pain: number) => Promise<boolean>;
}

export function PainSlider({test, stored, onSave}: Props): ReactNode {
  const {t} = useTranslation('special');
  const {colours} = useTheme();
  const [unsaved, setUnsaved] = useState<number | null>(null);
  const isSliding = useRef(false);
  if (unsaved === stored) setUnsaved(null);
  const pain = unsaved ?? stored;

  async function save(score: number): Promise<void> {
    isSliding.current = false;
    setUnsaved(score);
    if (!(await onSave(score))) setUnsaved(null);
  }

  return (
    <View className="flex-row items-center">
      <View className="min-w-[52px] flex-row items-baseline gap-1">
        <Text variant="caption">{t('pain.label')}</Text>
        <Text variant="strong" className="min-w-[20px]">
          {pain}
        </Text>
      </View>
      <IconButton
        variant="link"
        icon={Minus}
        label={t('pain.less', {test})}
        disabled={pain === 0}
        onPress={() => save(pain - 1)}
      />
      <Slider
        accessibilityLabel={t('pain.of', {test})}
        aria-valuemin={0}
        aria-valuemax={MAX_PAIN}
        aria-valuenow={pain}
        style={{flex: 1, height: 44}}
        maximumValue={MAX_PAIN}
        step={1}
        tapToSeek
        value={pain}
        onSlidingStart={() => (isSliding.current = true)}
        // A screen reader moves the slider without starting or completing a slide.
        onValueChange={score => (isSliding.current ? setUnsaved(score) : void save(score))}
        onSlidingComplete={score => void save(score)}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.line}
        thumbTintColor={colours.accent}
      />
      <IconButton
        variant="link"
        icon={Plus}
        label={t('pain.more', {test})}
        disabled={pain === MAX_PAIN}
        onPress={() => save(pain + 1)}
      />
    </View>
  );
}
