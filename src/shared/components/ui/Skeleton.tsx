import {StyleSheet, View, type DimensionValue} from 'react-native';
import {createStyleHook, radius} from '../../../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({width = '100%', height = 12}: SkeletonProps) {
  const styles = useStyles();

  return <View style={[styles.shape, {width, height}]} />;
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    shape: {borderRadius: radius.control, backgroundColor: colors.border},
  }),
);
