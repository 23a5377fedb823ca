import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CompactTextScope} from '../ui/CompactTextScope';

interface PickerGridProps {
  cells: readonly ReactNode[];
  columnCount: number;
}

export function PickerGrid({cells, columnCount}: PickerGridProps) {
  const rowCount = Math.ceil(cells.length / columnCount);

  return (
    <View>
      <CompactTextScope>
        {Array.from({length: rowCount}, (_row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {Array.from({length: columnCount}, (_column, columnIndex) => (
              <View key={columnIndex} style={styles.cell}>
                {cells[rowIndex * columnCount + columnIndex]}
              </View>
            ))}
          </View>
        ))}
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
