import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {Text} from '../../../shared/components';
import {useTheme} from '../../../theme';

interface ZoomablePhotoProps {
  url: string;
  label: string;
  size: {width: number; height: number};
}

/** Magnifies the point between the fingers for as long as the pinch lasts. */
export function ZoomablePhoto({url, label, size}: ZoomablePhotoProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const scale = useSharedValue(1);
  const origin = useSharedValue({x: 0, y: 0});
  const {width, height} = size;

  const pinch = Gesture.Pinch()
    .onStart(({focalX, focalY}) => {
      origin.value = {x: focalX - width / 2, y: focalY - height / 2};
    })
    .onUpdate(event => {
      scale.value = Math.max(1, event.scale);
    })
    .onFinalize(() => {
      scale.value = withTiming(1);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: origin.value.x * (1 - scale.value)},
      {translateY: origin.value.y * (1 - scale.value)},
      {scale: scale.value},
    ],
  }));

  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={[styles.page, {width, height}]}>
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.onHeader}
          />
        )}
        {status === 'failed' && (
          <Text color="onHeaderSecondary">{t('photos.loadFailed')}</Text>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            role="img"
            source={{uri: url}}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
