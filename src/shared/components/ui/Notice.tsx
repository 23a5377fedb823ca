import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme, type Tone} from '../../../theme';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TextLink} from './TextLink';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = tone === 'danger'
    ? 'alert-circle-outline'
    : 'information-circle-outline',
  action,
}: NoticeProps) {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <Icon name={icon} tone={tone} />
      <View
        accessible
        role={tone === 'danger' ? 'alert' : undefined}
        style={styles.text}>
        {title ? (
          <Text variant="label" style={{color: foreground}}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" style={{color: foreground}}>
          {message}
        </Text>
      </View>
      {action && (
        <View style={styles.action}>
          <TextLink {...action} color="text" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  text: {flex: 1, justifyContent: 'center', gap: 2},
  action: {maxWidth: '35%', justifyContent: 'center'},
});
