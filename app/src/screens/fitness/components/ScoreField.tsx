import {useState, type ReactNode, type Ref} from 'react';
import {TextInput, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../themes/Theme';
import type {ScoreEntry} from '../useScoreForm';

interface Props {
  label: string;
  unit: string;
  wholeNumber: boolean;
  refused: boolean;
  entry: ScoreEntry;
  onNext?: () => void;
  ref: Ref<TextInput>;
}

/** A large figure in a well, with its unit. */
export function ScoreField({
  label,
  unit,
  wholeNumber,
  refused,
  entry,
  onNext,
  ref,
}: Props): ReactNode {
  const {colours, scheme} = useTheme();
  const [focused, setFocused] = useState(false);
  const border = focused ? 'border-accent' : 'border-well';
  return (
    <View
      className={`min-w-[120px] flex-row items-center justify-end rounded-control border-[1.5px] bg-well pr-2.5 ${refused ? 'border-severe' : border}`}>
      <TextInput
        ref={ref}
        aria-label={label}
        accessibilityHint={unit}
        value={entry.text}
        onChangeText={entry.type}
        onFocus={() => {
          setFocused(true);
          // The ± key and the choice of box change a score without the field ever losing focus.
          if (entry.value !== null) entry.settle();
        }}
        onBlur={() => {
          setFocused(false);
          entry.settle();
        }}
        onSubmitEditing={onNext}
        enterKeyHint={onNext ? 'next' : 'done'}
        inputMode={wholeNumber ? 'numeric' : 'decimal'}
        maxLength={8}
        placeholder="–"
        placeholderTextColor={colours.soft}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={1.1}
        className="min-h-[44px] w-[66px] py-0 pl-1 pr-1.5 text-right font-rubik-semibold text-[20px] text-ink outline-none"
      />
      <Text variant="caption">{unit}</Text>
    </View>
  );
}
