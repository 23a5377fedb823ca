import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius} from '../../../theme';
import {Text} from '../ui/Text';
import {Touchable} from '../ui/Touchable';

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

  return (
    <View style={styles.row}>
      {counters.map(counter => (
        <View
          key={counter.label}
          style={
            counters.length > 3 ? styles.contentSizedCell : styles.equalCell
          }>
          <CounterTile {...counter} />
        </View>
      ))}
    </View>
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
    row: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
    equalCell: {flex: 1},
    contentSizedCell: {flexGrow: 1},
    tile: {
      flexGrow: 1,
      paddingLeft: 10,
      paddingRight: 3,
      paddingVertical: 10,
      borderRadius: radius.control,
      backgroundColor: colors.headerTile,
    },
    selected: {backgroundColor: colors.onHeader},
  }),
);
