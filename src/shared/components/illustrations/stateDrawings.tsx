import {Circle, Path, Rect} from 'react-native-svg';
import type {Theme} from '../../../theme';

/** Drawings for content that cannot be displayed, on a 220 × 170 canvas. */
export const STATE_DRAWINGS = {
  search: ({colors}: Theme) => (
    <>
      <Path d="M128 104l28 28" stroke={colors.primary} strokeWidth={13} />
      <Circle cx={100} cy={76} r={38} fill={colors.surface} />
      <Path
        d="M76 74a24 24 0 0 1 22-22"
        stroke={colors.airflow}
        strokeWidth={5}
      />
      <Circle cx={174} cy={40} r={12} fill={colors.accentAmber} stroke="none" />
    </>
  ),
  error: ({colors}: Theme) => (
    <>
      <Rect
        x={46}
        y={58}
        width={122}
        height={50}
        rx={12}
        fill={colors.surface}
      />
      <Path d="M64 95h86" stroke={colors.primary} strokeWidth={5} />
      <Circle cx={64} cy={74} r={4} fill={colors.danger} stroke="none" />
      <Path
        d="M88 118c-10 13-6 19 0 19s10-6 0-19zM118 128c-10 13-6 19 0 19s10-6 0-19z"
        fill={colors.airflow}
        stroke="none"
      />
      <Circle cx={164} cy={56} r={19} fill={colors.accentAmber} stroke="none" />
      <Path d="M164 47v10M164 65v.1" stroke={colors.header} strokeWidth={4} />
    </>
  ),
  offline: ({colors}: Theme) => (
    <>
      <Circle cx={150} cy={60} r={17} fill={colors.accentAmber} stroke="none" />
      <Path
        d="M76 120a23 23 0 0 1-3-46 35 35 0 0 1 68 0h3a23 23 0 0 1 0 46z"
        fill={colors.surface}
      />
      <Path d="M66 42l88 96" stroke={colors.primaryTint} strokeWidth={17} />
      <Path d="M66 42l88 96" stroke={colors.primary} strokeWidth={7} />
    </>
  ),
  accessDenied: ({colors}: Theme) => (
    <>
      <Path
        d="M86 76V60a24 24 0 0 1 48 0v16"
        stroke={colors.primary}
        strokeWidth={8}
      />
      <Rect
        x={68}
        y={74}
        width={84}
        height={64}
        rx={12}
        fill={colors.surface}
      />
      <Circle cx={110} cy={100} r={7} fill={colors.illustrationStroke} />
      <Path d="M110 104v14" strokeWidth={6} />
      <Circle cx={174} cy={40} r={12} fill={colors.accentAmber} stroke="none" />
    </>
  ),
};
