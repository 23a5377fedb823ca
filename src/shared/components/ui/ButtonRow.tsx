import {Children, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';

interface ButtonRowProps {
  children: ReactNode;
}

/** Two buttons per line; a button whose label does not fit wraps to its own line. */
export function ButtonRow({children}: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {Children.map(children, child =>
        child ? <View style={styles.cell}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  cell: {flexGrow: 1, minWidth: '46%', maxWidth: '100%'},
});
