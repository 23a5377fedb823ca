import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const HALF_GAP = 5;

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Equal columns. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({columnCount, children}: GridProps) {
  const cells = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.grid}>
      {cells.map(cell => (
        <View
          key={cell.key}
          // Rounded down, so that three thirds never exceed the row.
          style={[
            styles.cell,
            {width: `${Math.floor(1000 / columnCount) / 10}%`},
          ]}>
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
