import {StyleSheet, View} from 'react-native';
import {Text} from '../../../shared/components';
import {maxFontScales, spacing} from '../../../theme';
import type {CaptionedPhoto} from '../photos.types';
import {PhotoThumbnail, THUMBNAIL_SIZE} from './PhotoThumbnail';

interface PhotoGridProps {
  photos: CaptionedPhoto[];
}

export function PhotoGrid({photos}: PhotoGridProps) {
  return (
    <View style={styles.grid}>
      {photos.map(({caption}, index) => (
        <View key={index} style={styles.photo}>
          <PhotoThumbnail photos={photos} index={index} />
          {caption ? (
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={maxFontScales.compact}>
              {caption}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  photo: {width: THUMBNAIL_SIZE, gap: 2},
});
