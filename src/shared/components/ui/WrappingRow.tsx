import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {spacing} from '../../../theme';
import {useHasLargeText} from '../../hooks/useFontScale';

interface WrappingRowProps {
  children: ReactNode;
  /** With large text it wraps below `children`, unless it is as narrow as an icon button. */
  trailing: ReactNode;
  /** Wraps `trailing` only when it does not fit beside `children`. */
  isContentSized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function WrappingRow({
  children,
  trailing,
  isContentSized,
  style,
}: WrappingRowProps) {
  const hasLargeText = useHasLargeText();
  const largeTextStyle = isContentSized ? styles.autoWidth : styles.wideContent;

  return (
    <View style={[styles.row, hasLargeText && styles.wrapping, style]}>
      <View style={[styles.content, hasLargeText && largeTextStyle]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  wrapping: {flexWrap: 'wrap'},
  content: {flexGrow: 1, flexBasis: 0},
  autoWidth: {flexBasis: 'auto', maxWidth: '100%'},
  wideContent: {flexBasis: '75%'},
});
