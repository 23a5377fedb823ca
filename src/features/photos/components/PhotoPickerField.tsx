import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePlatformServices} from '../../../services/platform';
import {
  Button,
  ButtonRow,
  Notice,
  SectionHeader,
  Text,
} from '../../../shared/components';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';
import {spacing} from '../../../theme';
import {MAX_PHOTO_COUNT, usePhotoPicker} from '../hooks/usePhotoPicker';
import type {PhotoUploads} from '../hooks/usePhotoUploads';
import {UploadNotice} from './UploadNotice';
import {UploadThumbnail} from './UploadThumbnail';

const SOURCES = [
  {source: 'camera', icon: 'camera-outline', labelKey: 'photos.takePhoto'},
  {source: 'gallery', icon: 'images-outline', labelKey: 'photos.fromGallery'},
] as const;

interface PhotoPickerFieldProps {
  uploads: PhotoUploads;
  title: string;
  hint: string;
}

export function PhotoPickerField({
  uploads,
  title,
  hint,
}: PhotoPickerFieldProps) {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const {activeSource, failure, pickPhotos, clearFailure} =
    usePhotoPicker(uploads);
  const {photos} = uploads;
  const failureMessage = failure
    ? t(`photos.pickFailure.${failure}`, {max: MAX_PHOTO_COUNT})
    : undefined;
  useAnnouncement(failureMessage);

  function handleRemove(photoId: string) {
    clearFailure();
    uploads.removePhoto(photoId);
  }

  return (
    <>
      <SectionHeader
        title={title}
        caption={t('photos.counter', {
          current: photos.length,
          total: MAX_PHOTO_COUNT,
        })}
      />
      {photos.length > 0 && (
        <View style={styles.thumbnails}>
          {photos.map(({id}, index) => (
            <UploadThumbnail
              key={id}
              photos={photos}
              index={index}
              onRemove={() => handleRemove(id)}
            />
          ))}
        </View>
      )}
      <UploadNotice uploads={uploads} />
      {failureMessage && (
        <Notice
          tone="warning"
          message={failureMessage}
          action={
            failure === 'denied'
              ? {
                  label: t('common.openSettings'),
                  onPress: permissions.openSettings,
                }
              : undefined
          }
        />
      )}
      <ButtonRow>
        {SOURCES.map(({source, icon, labelKey}) => (
          <Button
            key={source}
            variant="tinted"
            icon={icon}
            label={t(labelKey)}
            isLoading={activeSource === source}
            isDisabled={activeSource !== null && activeSource !== source}
            onPress={() => pickPhotos(source)}
          />
        ))}
      </ButtonRow>
      <Text variant="caption">{hint}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnails: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
});
