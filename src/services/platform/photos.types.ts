export type PhotoSource = 'camera' | 'gallery';

/** A compressed image on the device. It is JSON-serializable, so a draft can store it. */
export interface LocalPhoto {
  uri: string;
  sizeBytes: number;
}

export type FilePart = {uri: string; name: string; type: string} | Blob;

export interface PickPhotosOptions {
  source: PhotoSource;
  /** At least 1. Older Android pickers ignore it, so the result can contain more photos. */
  limit: number;
}

/** `unavailable`: the device has no camera. `failed`: a file could not be read as an image. */
export type PickPhotosResult =
  | {status: 'picked'; photos: LocalPhoto[]}
  | {status: 'cancelled' | 'denied' | 'unavailable' | 'failed'};

export interface PhotoService {
  /** Scales each photo to at most 1600 px on the long edge, as a JPEG of quality 0.7. A PNG can keep its format. */
  pickPhotos(options: PickPhotosOptions): Promise<PickPhotosResult>;
  /** Returns the value to pass to `FormData.append`. */
  createFilePart(photo: LocalPhoto): FilePart;
}
