import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius, sizes, spacing} from '../../../theme';

interface InputFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  hasError: boolean;
}

export function InputFrame({children, isFocused, hasError}: InputFrameProps) {
  const styles = useStyles();

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    frame: {
      minHeight: sizes.button,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 15,
      paddingVertical: 1,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.surface,
    },
    // The padding shrinks as the border grows, so the content does not move.
    focused: {
      paddingHorizontal: 14,
      paddingVertical: 0,
      borderWidth: 2,
      borderColor: colors.primary,
    },
    invalid: {borderColor: colors.danger},
  }),
);
