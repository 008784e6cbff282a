import { StyleSheet, useColorScheme } from 'react-native';

import { darkColors, darkTones, lightColors, lightTones } from './colors';

export type { Tone } from './colors';
export * from './metrics';

const lightTheme = { isDark: false, colors: lightColors, tones: lightTones };
const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
