import {useState, type PropsWithChildren, type ReactNode, type Ref} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useTheme} from '../themes/Theme';
import {Text} from './Text';

export interface LabelledProps {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({
  label,
  hideLabel = false,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<LabelledProps>): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" colour="soft" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" colour="severe">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="caption">{hint}</Text>
      ) : null}
    </View>
  );
}

export interface FieldProps
  extends LabelledProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange: (text: string) => void;
  leading?: ReactNode;
  /** A unit, or a button. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  className,
  onChange,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const {colours, scheme} = useTheme();
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? 'border-accent' : 'border-well';
  return (
    <Labelled {...{label, hideLabel, hint, error, className}}>
      <View
        className={`flex-row items-center rounded-control border-[1.5px] bg-well ${error ? 'border-severe' : restingBorder}`}>
        {leading}
        <TextInput
          aria-label={label}
          onChangeText={onChange}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          placeholderTextColor={colours.soft}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3 py-2.5 font-rubik text-[16px] text-ink outline-none ${input.multiline ? 'min-h-[96px]' : 'min-h-[45px]'}`}
          {...input}
        />
        {typeof trailing === 'string' ? (
          <Text variant="caption" className="pr-3">
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </View>
    </Labelled>
  );
}
