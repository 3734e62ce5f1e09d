import {createContext, use, type ReactNode} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {useTheme} from '../themes/Theme';
import {Icon, type IconShape} from './Icon';
import {Text} from './Text';

const FILLED = 'min-h-[52px] rounded-card px-3 py-2';

const VARIANTS = {
  primary: {box: `${FILLED} bg-accent`, ink: 'onAccent'},
  tinted: {box: `${FILLED} bg-tint`, ink: 'accent'},
  /** For use directly on the gradient. */
  card: {box: `${FILLED} bg-card`, ink: 'accent'},
  quiet: {box: `${FILLED} bg-well`, ink: 'ink'},
  danger: {box: `${FILLED} bg-severe-ground`, ink: 'severe'},
  link: {box: 'min-h-[44px] min-w-[44px]', ink: 'accent'},
} as const;

/** A handler may be async; it shows its own failures. */
export type PressHandler = () => unknown;

/** Tells a container that one of its buttons was pressed. */
export const ButtonPressed = createContext((): void => undefined);

export interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconShape;
  iconAfter?: IconShape;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where the label leans on what is around it. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  iconAfter,
  busy = false,
  disabled = false,
  spokenLabel,
  className = '',
}: ButtonProps): ReactNode {
  const {colours} = useTheme();
  const tellPressed = use(ButtonPressed);
  const {box, ink} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => {
        tellPressed();
        onPress();
      }}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${box} ${disabled ? 'opacity-50' : ''} ${className}`}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon shape={icon} colour={ink} size={19} />
      )}
      <Text
        variant={variant === 'link' ? 'strong' : 'action'}
        colour={ink}
        className="shrink text-center">
        {label}
      </Text>
      {iconAfter && <Icon shape={iconAfter} colour={ink} size={19} />}
    </Pressable>
  );
}

const ROUND_VARIANTS = {
  card: {box: 'bg-card', ink: 'ink'},
  tinted: {box: 'bg-tint', ink: 'accent'},
  primary: {box: 'bg-accent', ink: 'onAccent'},
  bare: {box: '', ink: 'soft'},
  link: {box: '', ink: 'accent'},
} as const;

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: IconShape;
  variant?: keyof typeof ROUND_VARIANTS;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'card',
  disabled = false,
}: IconButtonProps): ReactNode {
  const {box, ink} = ROUND_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''}`}>
      <Icon shape={icon} colour={ink} />
    </Pressable>
  );
}
