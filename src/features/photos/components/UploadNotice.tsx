import {useTranslation} from 'react-i18next';
import {Notice} from '../../../shared/components';
import {useErrorMessage} from '../../../shared/hooks/useErrorMessage';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';
import type {PhotoUploads} from '../hooks/usePhotoUploads';

interface UploadNoticeProps {
  uploads: PhotoUploads;
}

/** Explains why an upload is not progressing. */
export function UploadNotice({uploads}: UploadNoticeProps) {
  const {t} = useTranslation();
  const {isOffline} = useOfflineStatus();
  const getErrorMessage = useErrorMessage();
  const failedIndex = uploads.photos.findIndex(photo => photo.error);

  if (failedIndex >= 0) {
    return (
      <Notice
        tone="danger"
        title={t('photos.uploadFailed', {number: failedIndex + 1})}
        message={getErrorMessage(uploads.photos[failedIndex].error)}
        action={{label: t('common.retry'), onPress: uploads.retryUploads}}
      />
    );
  }
  return isOffline && !uploads.isReady ? (
    <Notice
      icon="cloud-upload-outline"
      message={t('photos.waitingForConnection')}
    />
  ) : null;
}
