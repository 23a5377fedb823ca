import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  maxFontScales,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../../theme';
import {useFontScale} from '../../hooks/useFontScale';

// Large type grows less than body text, as in the system's own styles, so that a word fits on a line.
const MAX_VARIANT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.2,
  display: 1.3,
  title: 1.6,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function Text({
  variant = 'body',
  color = variant === 'caption' ? 'secondaryText' : 'text',
  align,
  numberOfLines,
  style,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  const fontScale = Math.min(
    useFontScale(),
    MAX_VARIANT_SCALES[variant] ?? maxFontScales.content,
  );

  return (
    <NativeText
      maxFontSizeMultiplier={fontScale}
      // Larger text needs more lines for the same words.
      numberOfLines={numberOfLines && Math.ceil(numberOfLines * fontScale)}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
