import {StyleSheet, View} from 'react-native';
import {lightTheme, radius, type Tone} from '../../../theme';
import {getInitials} from '../../utils/text.utils';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface MapPinProps {
  icon?: IconName;
  /** Displayed as initials, in place of `icon`. */
  name?: string;
  tone?: Tone | 'primary' | 'header';
  isSelected?: boolean;
}

/** A marker anchored at its centre. Both themes use the light theme's saturated fills. */
export function MapPin({
  icon = 'home',
  name,
  tone = 'primary',
  isSelected = false,
}: MapPinProps) {
  const backgroundColor =
    tone === 'primary' || tone === 'header'
      ? lightTheme.colors[tone]
      : lightTheme.tones[tone].foreground;

  return (
    <View style={styles.pin}>
      <View style={[StyleSheet.absoluteFill, styles.halo, {backgroundColor}]} />
      <View
        style={[
          styles.circle,
          isSelected && styles.selected,
          {backgroundColor},
        ]}>
        {name ? (
          <Text variant="badge" color="onHeader" allowFontScaling={false}>
            {getInitials(name)}
          </Text>
        ) : (
          <Icon name={icon} size={16} color="onHeader" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {width: 52, height: 52, alignItems: 'center', justifyContent: 'center'},
  halo: {borderRadius: radius.full, opacity: 0.2},
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: lightTheme.colors.surface,
    borderRadius: radius.full,
  },
  selected: {transform: [{scale: 1.2}]},
});
