import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type ColorName} from '../../../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface NoteProps {
  icon: IconName;
  text: string;
  color?: ColorName;
  trailing?: ReactNode;
}

export function Note({icon, text, color, trailing}: NoteProps) {
  return (
    <View style={styles.row}>
      <View style={styles.note}>
        <View style={styles.icon}>
          <Icon name={icon} size={16} color={color} />
        </View>
        <Text variant="caption" color={color} style={styles.text}>
          {text}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  note: {flex: 1, flexDirection: 'row', gap: 6},
  icon: {paddingTop: 1},
  text: {flex: 1},
});
