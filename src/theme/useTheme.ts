import {useColorScheme} from 'react-native';
import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tones,
} from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Tones;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Calls `createStyles` once per theme and returns a hook that selects the current result. */
export function createStyleHook<Styles>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
