import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../../shared/components';
import {createStyleHook, radius} from '../../../theme';
import type {CaptionedPhoto} from '../photos.types';

export const THUMBNAIL_SIZE = 80;

interface PhotoThumbnailProps {
  /** Every photo that the viewer pages through. */
  photos: CaptionedPhoto[];
  index: number;
}

export function PhotoThumbnail({photos, index}: PhotoThumbnailProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('photos.open', {number: index + 1})}
      onPress={() =>
        navigation.navigate('PhotoViewer', {photos, initialIndex: index})
      }
      style={styles.thumbnail}>
      <Icon name="image-outline" size={24} />
      <Image
        source={{uri: photos[index].url}}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(({tones}) =>
  StyleSheet.create({
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radius.control,
      backgroundColor: tones.neutral.background,
    },
  }),
);
