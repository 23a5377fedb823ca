import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, useTheme, type Tone} from '../../../theme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName | ReactElement;
  tone?: Tone;
}

export function IconTile({icon, tone = 'info'}: IconTileProps) {
  const {tones} = useTheme();

  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: tones[tone].background}]}>
      {typeof icon === 'string' ? (
        <Icon name={icon} size={22} tone={tone} />
      ) : (
        icon
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
