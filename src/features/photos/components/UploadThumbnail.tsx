import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Touchable} from '../../../shared/components';
import {createStyleHook, radius, sizes, spacing} from '../../../theme';
import type {PhotoUpload} from '../hooks/usePhotoUploads';
import {PhotoThumbnail} from './PhotoThumbnail';

interface UploadThumbnailProps {
  photos: PhotoUpload[];
  index: number;
  onRemove: () => void;
}

export function UploadThumbnail({
  photos,
  index,
  onRemove,
}: UploadThumbnailProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {key, progress, error} = photos[index];
  const photoNumber = index + 1;
  const progressPercent = Math.round(progress * 100);

  return (
    <View>
      <PhotoThumbnail
        photos={photos.map(({uri}) => ({url: uri}))}
        index={index}
      />
      {key === null && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <Icon
            name={error ? 'alert-circle' : 'cloud-upload-outline'}
            size={28}
            color="onHeader"
          />
          {!error && (
            <View
              accessible
              role="progressbar"
              aria-label={t('photos.uploading', {number: photoNumber})}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={progressPercent}
              style={styles.track}>
              <View style={[styles.progress, {width: `${progressPercent}%`}]} />
            </View>
          )}
        </View>
      )}
      <Touchable
        aria-label={t('photos.remove', {number: photoNumber})}
        onPress={onRemove}
        style={styles.removeTarget}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onHeader" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.control,
      backgroundColor: colors.backdrop,
      pointerEvents: 'none',
    },
    track: {
      height: 4,
      alignSelf: 'stretch',
      overflow: 'hidden',
      borderRadius: radius.full,
      backgroundColor: colors.controlBorder,
    },
    progress: {flex: 1, backgroundColor: colors.onHeader},
    // Overhangs the corner, so that a tap on the middle of the photo does not remove it.
    removeTarget: {
      position: 'absolute',
      top: -spacing.md,
      right: -spacing.md,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.lg,
    },
    removeIcon: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.header,
    },
  }),
);
