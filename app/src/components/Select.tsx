import {Picker} from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {FONTS} from '../themes/fonts';
import {useTheme} from '../themes/Theme';
import {Button} from './Button';
import {Labelled, type LabelledProps} from './Field';
import {Icon} from './Icon';
import type {ChoiceProps} from './Segmented';
import {Sheet} from './Sheet';
import {Text} from './Text';

const WELL = 'min-h-[48px] flex-row items-center gap-1 rounded-control bg-well px-3 py-1';

/** One of many choices, made with the platform's own picker. */
export function Select<T extends string>({
  value,
  options,
  onChange,
  ...labelled
}: ChoiceProps<T> & LabelledProps): ReactNode {
  const {t} = useTranslation();
  const {colours} = useTheme();
  const [wheelShown, setWheelShown] = useState(false);
  const chosen = options.find(option => option.value === value)?.label;
  // iOS draws its picker as a tall wheel, so there it opens in a sheet. Elsewhere the picker lies
  // unseen over our well, and opens the system's list.
  const isWheel = Platform.OS === 'ios';

  const face = (
    <>
      <Text variant="strong" numberOfLines={2} className="flex-1" aria-hidden>
        {chosen}
      </Text>
      <Icon shape={ChevronDown} size={18} />
    </>
  );
  const picker = (
    <Picker<T>
      accessibilityLabel={labelled.label}
      prompt={labelled.label}
      selectedValue={value ?? undefined}
      onValueChange={picked => onChange(picked)}
      itemStyle={{color: colours.ink, fontFamily: FONTS.regular}}
      style={isWheel ? undefined : [StyleSheet.absoluteFill, {opacity: 0}]}>
      {options.map(option => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <Labelled {...labelled}>
      {isWheel ? (
        <Pressable
          role="button"
          aria-label={labelled.label}
          aria-valuetext={chosen}
          onPress={() => setWheelShown(true)}
          className={`${WELL} active:opacity-70`}>
          {face}
        </Pressable>
      ) : (
        <View className={WELL}>
          {face}
          {picker}
        </View>
      )}
      {wheelShown && (
        <Sheet title={labelled.label} onClose={() => setWheelShown(false)}>
          {picker}
          <Button label={t('done')} onPress={() => setWheelShown(false)} />
        </Sheet>
      )}
    </Labelled>
  );
}
