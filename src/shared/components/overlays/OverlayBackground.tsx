import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

interface OverlayBackgroundProps {
  isCovered: boolean;
  children: ReactNode;
}

/** Hides covered content from screen readers; `aria-modal` does that on iOS only. */
export function OverlayBackground({
  isCovered,
  children,
}: OverlayBackgroundProps) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
