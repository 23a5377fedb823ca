import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../../../theme';
import {Text} from '../ui/Text';
import {
  HEADER_TEXT_COLORS,
  HeaderContainer,
  type HeaderVariant,
} from './HeaderContainer';

interface TitleHeaderProps {
  title: string;
  variant?: HeaderVariant;
  overline?: string;
  accessory?: ReactNode;
  children?: ReactNode;
}

export function TitleHeader({
  title,
  variant = 'surface',
  overline,
  accessory,
  children,
}: TitleHeaderProps) {
  const textColors = HEADER_TEXT_COLORS[variant];

  return (
    <HeaderContainer variant={variant} contentStyle={styles[variant]}>
      <View style={styles.bar}>
        <View style={styles.text}>
          {overline ? (
            <Text variant="caption" color={textColors.caption}>
              {overline}
            </Text>
          ) : null}
          <Text
            role="heading"
            variant="display"
            color={textColors.title}
            numberOfLines={2}>
            {title}
          </Text>
        </View>
        {accessory}
      </View>
      {children}
    </HeaderContainer>
  );
}

const styles = StyleSheet.create({
  surface: {gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md},
  brand: {gap: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl},
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: {flex: 1},
});
