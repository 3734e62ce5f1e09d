import type {ReactNode} from 'react';
import {Text as PlainText, type TextProps} from 'react-native';

const VARIANTS = {
  hero: 'font-rubik-semibold text-[56px] leading-[64px]',
  figure: 'font-rubik-semibold text-[26px] leading-[32px]',
  title: 'font-rubik-semibold text-[24px] leading-[30px]',
  heading: 'font-rubik-medium text-[18px] leading-[24px]',
  action: 'font-rubik-medium text-[16px] leading-[21px]',
  strong: 'font-rubik-medium text-[15px] leading-[20px]',
  body: 'font-rubik text-[15px] leading-[21px]',
  label: 'font-rubik-medium text-[13px] leading-[18px]',
  caption: 'font-rubik text-[13px] leading-[18px]',
  chip: 'font-rubik-medium text-[12px] leading-[16px]',
  tiny: 'font-rubik text-[11px] leading-[14px]',
};

const COLOURS = {
  ink: 'text-ink',
  soft: 'text-soft',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  card: 'text-card',
  good: 'text-good',
  mild: 'text-mild',
  moderate: 'text-moderate',
  severe: 'text-severe',
};

export type TextColour = keyof typeof COLOURS;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Captions are soft ink, and everything else ink, unless this says otherwise. */
  colour?: TextColour;
}

export function Text({variant = 'body', colour, className = '', ...props}: Props): ReactNode {
  const ink = colour ?? (variant === 'caption' || variant === 'tiny' ? 'soft' : 'ink');
  return (
    <PlainText
      maxFontSizeMultiplier={1.6}
      lineBreakStrategyIOS="hangul-word"
      className={`${VARIANTS[variant]} ${COLOURS[ink]} ${className}`}
      {...props}
    />
  );
}
