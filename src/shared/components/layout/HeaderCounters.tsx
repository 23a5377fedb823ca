import {ScrollView, StyleSheet, View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../../theme';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

const MAX_EQUAL_WIDTH_COUNT = 3;

interface Counter {
  label: string;
  /** A missing value is displayed as a dash. */
  value: string | number | null | undefined;
  isSelected?: boolean;
  onPress?: () => void;
}

interface HeaderCountersProps {
  counters: readonly Counter[];
}

export function HeaderCounters({counters}: HeaderCountersProps) {
  const styles = useStyles();
  const hasEqualWidths = counters.length <= MAX_EQUAL_WIDTH_COUNT;
  const cells = counters.map(counter => (
    <View
      key={counter.label}
      style={hasEqualWidths ? styles.equalCell : styles.contentSizedCell}>
      <CounterTile {...counter} />
    </View>
  ));

  if (hasEqualWidths) {
    return <View style={styles.row}>{cells}</View>;
  }
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}>
      {cells}
    </ScrollView>
  );
}

function CounterTile({label, value, isSelected, onPress}: Counter) {
  const styles = useStyles();
  const valueText = value ?? '–';
  const content = (
    <>
      <Text variant="title" color={isSelected ? 'header' : 'onHeader'}>
        {valueText}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'header' : 'onHeaderSecondary'}>
        {label}
      </Text>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={`${label}: ${valueText}`}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: 6},
    scrollView: {marginHorizontal: -spacing.lg},
    scrollContent: {flexGrow: 1, paddingHorizontal: spacing.lg},
    equalCell: {flex: 1},
    contentSizedCell: {flexGrow: 1},
    tile: {
      flexGrow: 1,
      paddingLeft: 10,
      paddingRight: 6,
      paddingVertical: 10,
      borderRadius: radius.control,
      backgroundColor: colors.headerTile,
    },
    selected: {backgroundColor: colors.onHeader},
  }),
);
