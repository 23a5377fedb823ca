import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Text} from '../../../shared/components';
import {useTheme} from '../../../theme';

const SIZE = 72;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};

interface UsageRingProps {
  usedCount: number;
  totalCount: number;
}

export function UsageRing({usedCount, totalCount}: UsageRingProps) {
  const {colors} = useTheme();

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.headerTile} />
        {usedCount > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.headerAccent}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * usedCount) / totalCount,
              CIRCUMFERENCE,
            ]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text
        variant={totalCount < 100 ? 'heading' : 'badge'}
        color="onHeader"
        allowFontScaling={false}>
        {usedCount}/{totalCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
