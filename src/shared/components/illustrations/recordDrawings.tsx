import {Circle, Path, Rect} from 'react-native-svg';
import type {Theme} from '../../../theme';

/** Drawings for a list with no records, on a 220 × 170 canvas. */
export const RECORD_DRAWINGS = {
  property: ({colors}: Theme) => (
    <>
      <Path d="M58 82l52-42 52 42v58H58z" fill={colors.surface} />
      <Path d="M46 88l64-52 64 52" stroke={colors.primary} strokeWidth={8} />
      <Path
        d="M74 140v-34q0-3 3-3h14q3 0 3 3v34z"
        fill={colors.illustrationStroke}
      />
      <Rect
        x={108}
        y={92}
        width={42}
        height={17}
        rx={5}
        fill={colors.primary}
        stroke="none"
      />
      <Path d="M118 116l-2 9M129 116v11M140 116l2 9" stroke={colors.airflow} />
      <Path d="M36 140h148" />
      <Circle cx={174} cy={40} r={12} fill={colors.accentAmber} stroke="none" />
    </>
  ),
  units: ({colors}: Theme) => (
    <>
      <Circle cx={172} cy={36} r={12} fill={colors.accentAmber} stroke="none" />
      <Rect
        x={46}
        y={52}
        width={128}
        height={50}
        rx={12}
        fill={colors.surface}
      />
      <Path d="M64 89h92" stroke={colors.primary} strokeWidth={5} />
      <Circle cx={64} cy={68} r={4} fill={colors.accentGreen} stroke="none" />
      <Path
        d="M78 114c0 10-8 12-8 22M100 114c0 12-4 18-3 30M120 114c0 12 4 18 3 30M142 114c0 10 8 12 8 22"
        stroke={colors.airflow}
        strokeWidth={4}
      />
    </>
  ),
  requests: ({colors}: Theme) => (
    <>
      <Rect
        x={68}
        y={36}
        width={84}
        height={106}
        rx={10}
        fill={colors.surface}
      />
      <Path d="M97 36h26" stroke={colors.primary} strokeWidth={14} />
      <Path d="M82 68l4 4 8-9M82 92l4 4 8-9" stroke={colors.primary} />
      <Path
        d="M104 68h34M104 92h26M84 116h34"
        stroke={colors.primaryMuted}
        strokeWidth={5}
      />
      <Circle
        cx={152}
        cy={126}
        r={19}
        fill={colors.accentAmber}
        stroke="none"
      />
      <Path d="M152 118v16M144 126h16" stroke={colors.header} />
    </>
  ),
  jobs: ({colors}: Theme) => (
    <>
      <Path
        d="M90 66V56q0-8 8-8h24q8 0 8 8v10"
        stroke={colors.primary}
        strokeWidth={7}
      />
      <Rect
        x={56}
        y={66}
        width={108}
        height={70}
        rx={10}
        fill={colors.surface}
      />
      <Path d="M56 96h108M38 136h144" />
      <Path d="M82 91v11M138 91v11" stroke={colors.primary} strokeWidth={10} />
      <Circle cx={166} cy={58} r={19} fill={colors.accentGreen} stroke="none" />
      <Path d="M158 58l6 6 11-12" stroke={colors.header} />
    </>
  ),
  contracts: ({colors}: Theme) => (
    <>
      <Path
        d="M74 30h48l24 24v76q0 10-10 10H74q-10 0-10-10V40q0-10 10-10z"
        fill={colors.surface}
      />
      <Path d="M122 30v24h24z" fill={colors.accentAmber} />
      <Path
        d="M80 58h24M80 76h44M80 94h28"
        stroke={colors.primaryMuted}
        strokeWidth={5}
      />
      <Path d="M79 122c8-16 8 6 15-3s6 4 15 0" stroke={colors.primary} />
      <Path
        d="M148 88l26 9v19c0 16-12 26-26 32-14-6-26-16-26-32V97z"
        fill={colors.primary}
        stroke="none"
      />
      <Path d="M138 117l7 7 14-15" stroke={colors.onPrimary} strokeWidth={4} />
    </>
  ),
  notifications: ({colors}: Theme) => (
    <>
      <Circle cx={110} cy={126} r={14} fill={colors.primary} stroke="none" />
      <Path
        d="M110 42c-22 0-32 16-32 36 0 22-6 28-12 36q-4 8 5 8h78q9 0 5-8c-6-8-12-14-12-36 0-20-10-36-32-36zv-9"
        fill={colors.surface}
      />
      <Path
        d="M62 56q-9 12-8 28M158 56q9 12 8 28"
        stroke={colors.airflow}
        strokeWidth={4}
      />
      <Path d="M90 108h40" stroke={colors.primaryMuted} strokeWidth={5} />
      <Circle cx={136} cy={50} r={12} fill={colors.accentAmber} stroke="none" />
    </>
  ),
  people: ({colors}: Theme) => (
    <>
      <Circle cx={142} cy={74} r={15} fill={colors.accentAmber} stroke="none" />
      <Path
        d="M112 134c0-26 12-38 30-38s30 12 30 38z"
        fill={colors.primary}
        stroke="none"
      />
      <Circle cx={92} cy={60} r={20} fill={colors.surface} />
      <Path d="M52 134c0-30 16-44 40-44s40 14 40 44z" fill={colors.surface} />
      <Path d="M102 114h12" stroke={colors.airflow} strokeWidth={5} />
      <Path d="M38 134h144" />
    </>
  ),
  calendar: ({colors}: Theme) => (
    <>
      <Rect
        x={58}
        y={44}
        width={104}
        height={92}
        rx={10}
        fill={colors.surface}
      />
      <Path
        d="M58 70V54a10 10 0 0 1 10-10h84a10 10 0 0 1 10 10v16z"
        fill={colors.primary}
      />
      <Path d="M84 35v17M136 35v17" strokeWidth={5} />
      <Path
        d="M78 90h8M106 90h8M134 90h8M78 114h8M106 114h8"
        stroke={colors.primaryMuted}
        strokeWidth={8}
      />
      <Circle
        cx={158}
        cy={128}
        r={19}
        fill={colors.accentAmber}
        stroke="none"
      />
      <Path d="M158 118v11l7 4" stroke={colors.header} />
    </>
  ),
  money: ({colors}: Theme) => (
    <>
      <Path
        d="M68 64l68-24 10 28z"
        fill={colors.accentGreen}
        stroke={colors.accentGreen}
        strokeWidth={8}
      />
      <Rect
        x={56}
        y={62}
        width={106}
        height={74}
        rx={12}
        fill={colors.surface}
      />
      <Path
        d="M168 86v26h-32a13 13 0 0 1 0-26z"
        fill={colors.primary}
        stroke={colors.primary}
      />
      <Circle cx={138} cy={99} r={4} fill={colors.onPrimary} stroke="none" />
      <Path d="M72 120h26" stroke={colors.primaryMuted} strokeWidth={5} />
      <Circle cx={174} cy={40} r={12} fill={colors.accentAmber} stroke="none" />
    </>
  ),
};
