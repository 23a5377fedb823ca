import {StyleSheet, View} from 'react-native';
import {radius, sizes, useTheme, type Tone} from '../../../theme';
import {getInitials} from '../../utils/text.utils';
import {Icon} from './Icon';
import {Text} from './Text';

const AVATAR_TONES: Tone[] = ['info', 'indigo', 'success', 'purple', 'warning'];

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: 'medium' | 'large';
}

// Depends on the first letter only, so a first name and a full name get the same tone.
function getNameTone(name: string): Tone {
  return AVATAR_TONES[(name.codePointAt(0) ?? 0) % AVATAR_TONES.length];
}

export function Avatar({
  name,
  tone = getNameTone(name),
  size = 'medium',
}: AvatarProps) {
  const {foreground, background} = useTheme().tones[tone];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[size], {backgroundColor: background}]}>
      {initials ? (
        <Text
          variant={size === 'large' ? 'title' : 'bodyStrong'}
          allowFontScaling={false}
          style={{color: foreground}}>
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size === 'large' ? 30 : 20} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  medium: {width: sizes.tile, height: sizes.tile},
  large: {width: 64, height: 64},
});
