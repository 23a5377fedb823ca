import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text} from '../../../shared/components';
import {spacing} from '../../../theme';
import type {CaptionedPhoto} from '../photos.types';

interface PhotoPagerBarProps {
  photos: CaptionedPhoto[];
  index: number;
  onChange: (index: number) => void;
}

export function PhotoPagerBar({photos, index, onChange}: PhotoPagerBarProps) {
  const {t} = useTranslation();
  const hasSeveralPhotos = photos.length > 1;

  return (
    <View style={styles.bar}>
      {hasSeveralPhotos && (
        <IconButton
          variant="header"
          icon="chevron-back"
          label={t('photos.previous')}
          isDisabled={index <= 0}
          onPress={() => onChange(index - 1)}
        />
      )}
      <Text
        variant="heading"
        color="onHeader"
        align="center"
        style={styles.caption}>
        {photos.at(index)?.caption}
      </Text>
      {hasSeveralPhotos && (
        <IconButton
          variant="header"
          icon="chevron-forward"
          label={t('photos.next')}
          isDisabled={index >= photos.length - 1}
          onPress={() => onChange(index + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  caption: {flex: 1},
});
