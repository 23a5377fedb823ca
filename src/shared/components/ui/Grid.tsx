import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFontScale} from '../../hooks/useFontScale';

const HALF_GAP = 5;

interface GridProps {
  /** At the default text size; larger text gets fewer columns. */
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({columnCount, children}: GridProps) {
  const cells = Children.toArray(children).filter(isValidElement);
  const scaledColumnCount = Math.round(columnCount / useFontScale());
  // Rounded down, so that three thirds never exceed the row.
  const widthPercent = Math.floor(1000 / scaledColumnCount) / 10;

  return (
    <View style={styles.grid}>
      {cells.map(cell => (
        <View key={cell.key} style={[styles.cell, {width: `${widthPercent}%`}]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP},
  cell: {padding: HALF_GAP},
});
