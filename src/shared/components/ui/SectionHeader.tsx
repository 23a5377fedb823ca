import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {Text} from './Text';
import {TextLink} from './TextLink';

interface SectionHeaderProps {
  title: string;
  badge?: ReactNode;
  caption?: string;
  action?: ComponentProps<typeof TextLink>;
}

export function SectionHeader({
  title,
  badge,
  caption,
  action,
}: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.titleGroup]}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  titleGroup: {flex: 1},
  title: {flexShrink: 1},
});
