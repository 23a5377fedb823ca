import {StyleSheet, View} from 'react-native';
import {spacing, useTheme, type Tone} from '../../../theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TextLink} from './TextLink';

interface BannerProps {
  title: string;
  detail?: string;
  tone: Tone;
  icon: IconName;
  action?: Action;
}

/** A full-width status strip below the header. */
export function Banner({title, detail, tone, icon, action}: BannerProps) {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, {backgroundColor: background}]}>
      <Icon name={icon} tone={tone} />
      <Text variant="caption" style={[styles.text, {color: foreground}]}>
        <Text variant="captionStrong" style={{color: foreground}}>
          {title}
        </Text>
        {detail ? ` · ${detail}` : null}
      </Text>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} color="text" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  action: {maxWidth: '40%'},
});
