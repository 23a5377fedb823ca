import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../../theme';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

interface NumberStepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function NumberStepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
}: NumberStepperProps) {
  const {t} = useTranslation();

  return (
    <Row
      title={label}
      subtitle={hint}
      accessory={
        <View style={styles.controls}>
          <IconButton
            variant="tinted"
            icon="remove"
            label={t('common.decrease', {label})}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <Text
            variant="heading"
            align="center"
            aria-live="polite"
            style={styles.value}>
            {value}
          </Text>
          <IconButton
            variant="tinted"
            icon="add"
            label={t('common.increase', {label})}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: sizes.touchTarget},
});
