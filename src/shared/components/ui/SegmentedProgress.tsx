import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {createStyleHook, radius, spacing} from '../../../theme';

const MAX_SEGMENT_COUNT = 12;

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
  const segmentCount = Math.min(total, MAX_SEGMENT_COUNT);
  const filledCount = Math.floor((current * segmentCount) / total);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel ?? t('common.step', {current, total})}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={current}
      style={styles.track}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filledCount && styles.filled]}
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
