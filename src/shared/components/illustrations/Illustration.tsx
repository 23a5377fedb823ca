import Svg, {Circle, G} from 'react-native-svg';
import {useTheme} from '../../../theme';
import {RECORD_DRAWINGS} from './recordDrawings';
import {STATE_DRAWINGS} from './stateDrawings';

const DRAWINGS = {...RECORD_DRAWINGS, ...STATE_DRAWINGS};
const ASPECT_RATIO = 220 / 170;

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

export function Illustration({name, width}: IllustrationProps) {
  const theme = useTheme();

  return (
    <Svg
      aria-hidden
      width={width}
      height={width / ASPECT_RATIO}
      viewBox="0 0 220 170">
      <Circle cx={110} cy={85} r={80} fill={theme.colors.primaryTint} />
      <G
        fill="none"
        stroke={theme.colors.illustrationStroke}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round">
        {DRAWINGS[name](theme)}
      </G>
    </Svg>
  );
}
