import regular from '@expo-google-fonts/rubik/400Regular/Rubik_400Regular.ttf';
import medium from '@expo-google-fonts/rubik/500Medium/Rubik_500Medium.ttf';
import semibold from '@expo-google-fonts/rubik/600SemiBold/Rubik_600SemiBold.ttf';

/** One family for each weight. For SVG text and for libraries that take no class names. */
export const FONTS = {
  regular: 'Rubik-Regular',
  medium: 'Rubik-Medium',
  semibold: 'Rubik-SemiBold',
} as const;

export const FONT_FILES = {
  [FONTS.regular]: regular,
  [FONTS.medium]: medium,
  [FONTS.semibold]: semibold,
};
