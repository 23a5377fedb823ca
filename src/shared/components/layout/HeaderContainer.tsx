import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, spacing} from '../../../theme';
import {CompactTextScope} from '../ui/CompactTextScope';
import {FocusedStatusBar} from './FocusedStatusBar';

export const HEADER_TEXT_COLORS = {
  surface: {title: 'text', caption: 'secondaryText'},
  brand: {title: 'onHeader', caption: 'onHeaderSecondary'},
} as const;

export type HeaderVariant = keyof typeof HEADER_TEXT_COLORS;

interface HeaderContainerProps {
  variant: HeaderVariant;
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

export function HeaderContainer({
  variant,
  children,
  contentStyle,
}: HeaderContainerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles[variant], {paddingTop: insets.top}]}>
      <FocusedStatusBar isLight={variant === 'brand'} />
      <View style={[styles.content, contentStyle]}>
        <CompactTextScope>{children}</CompactTextScope>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    surface: {
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    brand: {backgroundColor: colors.header},
    content: {paddingHorizontal: spacing.lg},
  }),
);
