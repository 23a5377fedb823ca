import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {Text} from './Text';
import {TextLink} from './TextLink';
import {WrappingRow} from './WrappingRow';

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
    <WrappingRow
      isContentSized
      trailing={
        <>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {action && <TextLink {...action} />}
        </>
      }>
      <View style={styles.titleGroup}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {badge}
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  titleGroup: {
    paddingVertical: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: {flexShrink: 1},
});
