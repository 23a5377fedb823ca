import {StyleSheet, View} from 'react-native';
import {radius, spacing, typography, useTheme, type Tone} from '../../../theme';
import {useFontScale, useHasLargeText} from '../../hooks/useFontScale';
import type {Action} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {TextLink} from './TextLink';
import {WrappingRow} from './WrappingRow';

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
  const hasLargeText = useHasLargeText();
  const lineHeight = typography.label.lineHeight * useFontScale();

  return (
    <View style={[styles.notice, {backgroundColor: background}]}>
      <View style={[styles.icon, {height: lineHeight}]}>
        <Icon name={icon} tone={tone} />
      </View>
      <WrappingRow
        style={styles.body}
        trailing={
          action && (
            <View
              style={hasLargeText ? styles.wrappedAction : styles.inlineAction}>
              <TextLink {...action} color="text" />
            </View>
          )
        }>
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
      </WrappingRow>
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
  icon: {justifyContent: 'center'},
  body: {flex: 1},
  text: {gap: 2},
  inlineAction: {maxWidth: '40%'},
  wrappedAction: {maxWidth: '100%'},
});
