import Svg, {Circle, G, Path, Rect, Text} from 'react-native-svg';
import {fonts, lightTheme} from '../../../theme';

const ASPECT_RATIO = 342 / 250;

interface AirflowIllustrationProps {
  height?: number;
}

/** Drawn for the `header` background, which is dark in both themes. */
export function AirflowIllustration({height = 250}: AirflowIllustrationProps) {
  const {colors} = lightTheme;

  return (
    <Svg
      aria-hidden
      width={height * ASPECT_RATIO}
      height={height}
      viewBox="0 0 342 250">
      <Circle cx={171} cy={125} r={120} fill={colors.onHeader} opacity={0.05} />
      <Circle cx={171} cy={125} r={84} fill={colors.onHeader} opacity={0.05} />
      <Rect
        x={46}
        y={52}
        width={250}
        height={82}
        rx={20}
        fill={colors.surface}
      />
      <Path
        d="M46 110h250v4a20 20 0 0 1-20 20H66a20 20 0 0 1-20-20z"
        fill={colors.primaryMuted}
        opacity={0.55}
      />
      <Rect x={72} y={118} width={198} height={6} rx={3} fill={colors.header} />
      <Text
        x={238}
        y={90}
        fontFamily={fonts.bold}
        fontSize={20}
        fill={colors.primary}>
        23°
      </Text>
      <Circle cx={72} cy={82} r={4} fill={colors.accentGreen} />
      <G
        fill="none"
        stroke={colors.headerAccent}
        strokeWidth={5}
        strokeLinecap="round">
        <Path d="M148 152c2 30-12 40-8 72M194 152c-2 30 12 40 8 72" />
        <Path
          d="M104 152c0 24-22 26-22 52M238 152c0 24 22 26 22 52"
          opacity={0.55}
        />
      </G>
    </Svg>
  );
}
