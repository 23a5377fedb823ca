import {useEffect, useEffectEvent, useState} from 'react';
import {createIdempotencyKey} from '../../../services/api';
import {uploadPhotoFile} from '../../../services/api/endpoints/media.api';
import {usePlatformServices, type LocalPhoto} from '../../../services/platform';
import {useDraft} from '../../../shared/hooks/useDraft';
import {useOfflineStatus} from '../../../shared/hooks/useOfflineStatus';

// The server deletes an unattached upload after 24 hours.
const UPLOAD_LIFETIME_MS = 23 * 60 * 60 * 1000;

interface DraftPhoto extends LocalPhoto {
  id: string;
  upload?: {key: string; expiresAt: number};
}

export interface PhotoUpload {
  id: string;
  uri: string;
  /** Null until the server has the photo. */
  key: string | null;
  progress: number;
  error: unknown;
}

export interface PhotoUploads {
  photos: PhotoUpload[];
  keys: string[];
  /** True when every photo has a key. */
  isReady: boolean;
  addPhotos: (photos: LocalPhoto[]) => void;
  removePhoto: (photoId: string) => void;
  retryUploads: () => void;
  /** Discards every key. Call it when the server answers `photo_unavailable`. */
  uploadAgain: () => void;
  clear: () => void;
}

function getValidKey({upload}: DraftPhoto): string | null {
  return upload && upload.expiresAt > Date.now() ? upload.key : null;
}

/** Keeps photos in a draft, and uploads them one at a time so that each gets the whole bandwidth. */
export function usePhotoUploads(draftKey: string): PhotoUploads {
  const {createFilePart} = usePlatformServices().photos;
  const {isOffline} = useOfflineStatus();
  const {draft = [], saveDraft, clearDraft} = useDraft<DraftPhoto[]>(draftKey);
  const [errorsById, setErrorsById] = useState<Record<string, unknown>>({});
  const [progress, setProgress] = useState(0);
  const activePhoto = draft.find(
    photo => !getValidKey(photo) && !errorsById[photo.id],
  );

  const saveKey = useEffectEvent((photoId: string, key: string) => {
    const upload = {key, expiresAt: Date.now() + UPLOAD_LIFETIME_MS};
    saveDraft(
      draft.map(photo => (photo.id === photoId ? {...photo, upload} : photo)),
    );
  });

  useEffect(() => {
    if (!activePhoto || isOffline) {
      return;
    }
    const controller = new AbortController();
    const {signal} = controller;
    setProgress(0);
    uploadPhotoFile(createFilePart(activePhoto), {
      signal,
      onProgress: setProgress,
    })
      .then(({key}) => saveKey(activePhoto.id, key))
      .catch((error: unknown) => {
        if (!signal.aborted) {
          setErrorsById(errors => ({...errors, [activePhoto.id]: error}));
        }
      });
    return () => controller.abort();
  }, [activePhoto, isOffline, createFilePart]);

  const photos = draft.map(photo => ({
    id: photo.id,
    uri: photo.uri,
    key: getValidKey(photo),
    progress: photo === activePhoto ? progress : 0,
    error: errorsById[photo.id],
  }));
  const keys = photos.flatMap(photo => photo.key ?? []);

  return {
    photos,
    keys,
    isReady: keys.length === photos.length,
    addPhotos: newPhotos =>
      saveDraft([
        ...draft,
        ...newPhotos.map(photo => ({...photo, id: createIdempotencyKey()})),
      ]),
    removePhoto: photoId =>
      saveDraft(draft.filter(photo => photo.id !== photoId)),
    retryUploads: () => setErrorsById({}),
    uploadAgain: () =>
      saveDraft(draft.map(photo => ({...photo, upload: undefined}))),
    clear: clearDraft,
  };
}
