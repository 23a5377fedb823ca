import {useEffect} from 'react';
import type {ViewProps} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const FADE_DURATION_MS = 180;

interface FadeInViewProps extends ViewProps {
  initialScale?: number;
}

export function FadeInView({
  initialScale = 1,
  style,
  ...viewProps
}: FadeInViewProps) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [
      {scale: interpolate(progress.value, [0, 1], [initialScale, 1])},
    ],
  }));

  useEffect(() => {
    progress.value = withTiming(1, {duration: FADE_DURATION_MS});
  }, [progress]);

  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
