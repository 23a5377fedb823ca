import Svg, {G, Path, Rect} from 'react-native-svg';
import {lightTheme} from '../../../theme';

interface LogoProps {
  size?: number;
}

export function Logo({size = 40}: LogoProps) {
  const {colors} = lightTheme;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={13} fill={colors.primary} />
      <G fill="none" strokeLinecap="round">
        <Path
          d="M31 14.5a12 12 0 1 0 0 19"
          stroke={colors.onPrimary}
          strokeWidth={4.5}
        />
        <Path
          d="M22 21.5c4-3 8 3 15 0M22 27.5c4-3 8 3 15 0"
          stroke={colors.headerAccent}
          strokeWidth={2.8}
        />
      </G>
    </Svg>
  );
}
