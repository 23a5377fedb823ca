import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius} from '../../../theme';
import {Icon} from './Icon';
import {Row, type RowProps} from './Row';

interface SelectionRowProps extends Omit<
  RowProps,
  'aria-checked' | 'hasChevron' | 'indicator'
> {
  role: 'checkbox' | 'radio' | 'switch';
  isSelected: boolean;
  onPress: () => void;
}

export function SelectionRow({
  role,
  isSelected,
  ...rowProps
}: SelectionRowProps) {
  const styles = useStyles();

  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      indicator={
        <View
          style={[
            styles.indicator,
            styles[role],
            isSelected && styles.selected,
          ]}>
          {role === 'checkbox' && isSelected && (
            <Icon name="checkmark-sharp" size={16} color="onPrimary" />
          )}
          {role === 'radio' && isSelected && <View style={styles.dot} />}
          {role === 'switch' && (
            <View style={[styles.thumb, isSelected && styles.selectedThumb]} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    indicator: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderColor: colors.controlBorder,
    },
    checkbox: {borderRadius: 6},
    radio: {borderRadius: radius.full},
    switch: {
      width: 48,
      height: 28,
      borderRadius: radius.full,
      backgroundColor: colors.controlBorder,
    },
    selected: {borderColor: colors.primary, backgroundColor: colors.primary},
    dot: {
      width: 8,
      height: 8,
      borderRadius: radius.full,
      backgroundColor: colors.onPrimary,
    },
    thumb: {
      width: 24,
      height: 24,
      alignSelf: 'flex-start',
      borderRadius: radius.full,
      backgroundColor: colors.onPrimary,
    },
    selectedThumb: {alignSelf: 'flex-end'},
  }),
);
