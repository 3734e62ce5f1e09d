import Minus from 'lucide-react-native/icons/minus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Text} from '../../../components/Text';
import type {TestRun} from '../useTestRun';

/** A pad large enough to hit while watching the client. */
export function TapCounter({label, run}: {label: string; run: TestRun}): ReactNode {
  const {t} = useTranslation('fitness');
  const {count, counting, addToCount} = run;
  const colour = counting ? 'accent' : 'soft';
  return (
    <View>
      <Pressable
        role="button"
        disabled={!counting}
        onPress={() => addToCount(1)}
        className={`items-center justify-center rounded-card px-4 active:opacity-60 ${counting ? 'bg-tint' : 'bg-well'} ${run.stage === 'running' ? 'min-h-[240px]' : 'min-h-[120px]'}`}>
        <Text variant="hero" colour={colour} selectable={false}>
          {count}
        </Text>
        <Text variant="label" colour={colour} selectable={false} className="text-center">
          {label}
        </Text>
      </Pressable>
      {count > 0 && (
        <View className="absolute right-2 top-2">
          <IconButton icon={Minus} label={t('run.oneLess')} onPress={() => addToCount(-1)} />
        </View>
      )}
    </View>
  );
}
