import {useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import {Text} from '../../../shared/components';
import {createStyleHook, spacing} from '../../../theme';

const PLOT_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const MAX_WIDE_BAR_COUNT = 12;
const AXIS_LABEL_WIDTH = 24;

interface ChartBar {
  value: number;
  axisLabel: string;
  /** Read by screen readers. Unique within the chart. */
  description: string;
}

interface RevenueChartProps {
  bars: ChartBar[];
  selectedIndex: number;
  /** Called for the bar under the finger, so that a narrow bar needs no precise tap. */
  onSelect?: (index: number) => void;
}

export function RevenueChart({
  bars,
  selectedIndex,
  onSelect,
}: RevenueChartProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));

  function handleTouch({nativeEvent}: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.locationX / width) * bars.length);
    onSelect?.(Math.min(Math.max(index, 0), bars.length - 1));
  }

  return (
    <View
      testID="revenue-chart"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onSelect !== undefined}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
      style={styles.chart}>
      {bars.map(({value, axisLabel, description}, index) => (
        <View
          key={description}
          accessible
          role="img"
          aria-label={description}
          style={styles.column}>
          <View
            style={[
              bars.length > MAX_WIDE_BAR_COUNT
                ? styles.narrowBar
                : styles.wideBar,
              index === selectedIndex ? styles.selected : styles.unselected,
              {
                height: Math.max(
                  (value / maxValue) * PLOT_HEIGHT,
                  MIN_BAR_HEIGHT,
                ),
              },
            ]}
          />
          <Text
            variant="caption"
            align="center"
            allowFontScaling={false}
            style={styles.axisLabel}>
            {axisLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    // With `box-only`, `locationX` is relative to the chart and not to a bar.
    chart: {
      flexDirection: 'row',
      height: PLOT_HEIGHT + 22,
      pointerEvents: 'box-only',
    },
    column: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
    },
    wideBar: {width: '80%', borderRadius: 6},
    narrowBar: {width: '70%', borderRadius: 3},
    selected: {backgroundColor: colors.primary},
    unselected: {backgroundColor: colors.primaryMuted},
    axisLabel: {
      width: AXIS_LABEL_WIDTH,
      minWidth: AXIS_LABEL_WIDTH,
      height: 18,
    },
  }),
);
