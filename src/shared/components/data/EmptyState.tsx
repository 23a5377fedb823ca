import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../theme';
import {
  Illustration,
  type IllustrationName,
} from '../illustrations/Illustration';
import {Button, type ButtonProps} from '../ui/Button';
import {Text} from '../ui/Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** For one section of a screen, or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps) {
  return (
    <View style={[styles.container, !isCompact && styles.fullHeight]}>
      <View style={styles.summary}>
        <Illustration name={illustration} width={isCompact ? 132 : 220} />
        <Text
          role="heading"
          variant={isCompact ? 'heading' : 'title'}
          align="center">
          {title}
        </Text>
        {message ? (
          <Text
            variant={isCompact ? 'caption' : 'body'}
            color="secondaryText"
            align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button variant={isCompact ? 'tinted' : 'primary'} {...action} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {justifyContent: 'center', gap: spacing.xl, padding: spacing.lg},
  fullHeight: {flexGrow: 1},
  summary: {alignItems: 'center', gap: 10},
});
