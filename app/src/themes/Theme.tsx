import {kebabCase, mapKeys} from 'es-toolkit';
import {colorScheme, vars} from 'nativewind';
import {useEffect, useMemo, type PropsWithChildren, type ReactNode} from 'react';
import {StatusBar, View, useColorScheme} from 'react-native';
import {usePreference} from '../hooks/preferences';
import {requiredContext} from '../lib/requiredContext';
import {themeOf, type Theme} from './palettes';

const [ThemeContext, useTheme] = requiredContext<Theme>('theme');
export {useTheme};

/** Gives classes such as `bg-card` their colours. A modal needs its own: it is drawn outside the app's root. */
export function ThemeColours({children}: PropsWithChildren): ReactNode {
  const {colours} = useTheme();
  const variables = useMemo(
    () => vars(mapKeys(colours, (_, name) => `--${kebabCase(name)}`)),
    [colours],
  );
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function Themed({children}: PropsWithChildren): ReactNode {
  const appearance = usePreference('appearance');
  const accent = usePreference('accent');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(() => themeOf(accent, scheme), [accent, scheme]);
  // The platform's own pickers and sheets follow the choice too.
  useEffect(() => colorScheme.set(appearance), [appearance]);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeColours>{children}</ThemeColours>
    </ThemeContext>
  );
}
