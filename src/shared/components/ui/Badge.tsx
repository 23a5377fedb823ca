import {StyleSheet, View} from 'react-native';
import {radius, spacing, useTheme, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  hasDot?: boolean;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
  hasDot = false,
}: BadgeProps) {
  const {foreground, background} = useTheme().tones[tone];

  return (
    <View style={[styles.badge, {backgroundColor: background}]}>
      {hasDot && <Icon name="ellipse" size={10} tone={tone} />}
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text
        variant="badge"
        align="center"
        style={[styles.label, {color: foreground}]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: {flexShrink: 1},
});
