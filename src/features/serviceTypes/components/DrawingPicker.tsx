import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Illustration} from '../../../services/api';
import {
  Field,
  Grid,
  SelectableCard,
  SERVICE_DRAWINGS,
  ServiceDrawing,
  Text,
} from '../../../shared/components';
import {spacing} from '../../../theme';

const DRAWINGS = Object.keys(SERVICE_DRAWINGS) as Illustration[];

interface DrawingPickerProps {
  value: Illustration;
  onChange: (drawing: Illustration) => void;
}

export function DrawingPicker({value, onChange}: DrawingPickerProps) {
  const {t} = useTranslation();

  return (
    <Field label={t('serviceTypes.form.drawing')}>
      <Grid columnCount={3}>
        {DRAWINGS.map(drawing => (
          <SelectableCard
            key={drawing}
            variant="outlined"
            isSelected={drawing === value}
            onPress={() => onChange(drawing)}
            style={styles.card}>
            <ServiceDrawing drawing={drawing} />
            <Text variant="captionStrong" align="center">
              {t(`serviceTypes.drawings.${drawing}`)}
            </Text>
          </SelectableCard>
        ))}
      </Grid>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
