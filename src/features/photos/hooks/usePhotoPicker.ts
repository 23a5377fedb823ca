import {useEffect, useRef, useState} from 'react';
import {
  usePlatformServices,
  type LocalPhoto,
  type PhotoSource,
} from '../../../services/platform';
import type {PhotoUploads} from './usePhotoUploads';

export const MAX_PHOTO_COUNT = 5;
const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

type PickFailure =
  'limitReached' | 'tooLarge' | 'denied' | 'unavailable' | 'failed';

interface PhotoPicker {
  /** The source whose picker is open, or whose photos are being compressed. */
  activeSource: PhotoSource | null;
  failure: PickFailure | null;
  pickPhotos: (source: PhotoSource) => Promise<void>;
  clearFailure: () => void;
}

export function usePhotoPicker(uploads: PhotoUploads): PhotoPicker {
  const photoService = usePlatformServices().photos;
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const limit = MAX_PHOTO_COUNT - uploads.photos.length;

  // Uploads finish while the system picker is open, and their keys must not be overwritten.
  const uploadsRef = useRef(uploads);
  useEffect(() => {
    uploadsRef.current = uploads;
  });

  function acceptPhotos(photos: LocalPhoto[]) {
    const validPhotos = photos.filter(
      photo => photo.sizeBytes <= MAX_PHOTO_BYTES,
    );
    uploadsRef.current.addPhotos(validPhotos.slice(0, limit));
    if (validPhotos.length > limit) {
      setFailure('limitReached');
    } else if (validPhotos.length < photos.length) {
      setFailure('tooLarge');
    }
  }

  async function pickPhotos(source: PhotoSource) {
    if (limit <= 0) {
      setFailure('limitReached');
      return;
    }
    setFailure(null);
    setActiveSource(source);
    const result = await photoService
      .pickPhotos({source, limit})
      .finally(() => setActiveSource(null));
    if (result.status === 'picked') {
      acceptPhotos(result.photos);
    } else if (result.status !== 'cancelled') {
      setFailure(result.status);
    }
  }

  return {
    activeSource,
    failure,
    pickPhotos,
    clearFailure: () => setFailure(null),
  };
}
