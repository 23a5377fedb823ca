import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../../theme';

interface SegmentedProgressProps {
  current: number;
  total: number;
  accessibilityLabel?: string;
}

export function SegmentedProgress({
  current,
  total,
  accessibilityLabel,
}: SegmentedProgressProps) {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel ?? t('common.step', {current, total})}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={styles.track}>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < current && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    track: {flexDirection: 'row', gap: spacing.xs},
    segment: {
      flex: 1,
      height: 5,
      borderRadius: radius.full,
      backgroundColor: colors.border,
    },
    filled: {backgroundColor: colors.primary},
  }),
);
