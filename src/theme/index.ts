export {STATUS_TONES, type ColorName, type Tone} from './colors';
export {opacity, radius, sizes, spacing} from './metrics';
export {fonts, maxFontScales, typography, type TextVariant} from './typography';
export {
  createStyleHook,
  darkTheme,
  lightTheme,
  useTheme,
  type Theme,
} from './useTheme';
