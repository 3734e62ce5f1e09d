import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {StepSlider} from '../capture/StepSlider';

const MOST_TENTHS = 150;

export function StraightenControl({
  degrees,
  onChange,
}: {
  degrees: number;
  onChange: (degrees: number) => void;
}): ReactNode {
  const {t} = useTranslation('posture');
  const turn = `${useFormat().change(degrees)}°`;
  return (
    <View className="gap-1.5 px-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="caption" className="shrink">
          {t('editor.straightenHint')}
        </Text>
        <Text variant="action">{turn}</Text>
      </View>
      <StepSlider
        label={t('editor.straighten')}
        value={Math.round(degrees * 10)}
        least={-MOST_TENTHS}
        most={MOST_TENTHS}
        down={{icon: RotateCcw, label: t('editor.turnLeft')}}
        up={{icon: RotateCw, label: t('editor.turnRight')}}
        onChange={tenths => onChange(tenths / 10)}
      />
    </View>
  );
}
