import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../../theme';
import {Divider} from './Divider';

interface ListCardItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card. Consecutive items form the card, also in a virtualized list. */
export function ListCardItem({children, isFirst, isLast}: ListCardItemProps) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      <View style={[styles.content, isFirst && styles.firstContent]}>
        {children}
      </View>
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    item: {
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    content: {gap: spacing.md, paddingVertical: spacing.md},
    // Offsets the top border, so that equal rows have equal heights.
    firstContent: {paddingTop: spacing.md - 1},
  }),
);
