import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {maxFontScales} from '../../theme';

const LARGE_FONT_SCALE_THRESHOLD = 1.25;

export const MaxFontScaleContext = createContext<number>(maxFontScales.content);

/** The system's text size setting, between 1 and the limit of the enclosing part of the screen. */
export function useFontScale(): number {
  const maxFontScale = useContext(MaxFontScaleContext);
  const {fontScale} = useWindowDimensions();

  return Math.min(Math.max(fontScale, 1), maxFontScale);
}

/** True when text is too large to share a line with a badge, a value or a link. */
export function useHasLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE_THRESHOLD;
}
