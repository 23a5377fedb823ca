import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {typography, type ColorName} from '../../../theme';
import {useFontScale} from '../../hooks/useFontScale';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {WrappingRow} from './WrappingRow';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function Note({icon, text, color, trailing}: NoteProps) {
  const lineHeight = typography.caption.lineHeight * useFontScale();

  return (
    <WrappingRow isContentSized trailing={trailing}>
      <View style={styles.note}>
        <View style={[styles.icon, {height: lineHeight}]}>
          <Icon name={icon} size={16} color={color} />
        </View>
        <Text variant="caption" color={color} style={styles.text}>
          {text}
        </Text>
      </View>
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: 6},
  icon: {justifyContent: 'center'},
  text: {flexShrink: 1, minWidth: 0},
});
