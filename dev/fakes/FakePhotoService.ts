import type {
  LocalPhoto,
  PhotoService,
  PickPhotosOptions,
  PickPhotosResult,
} from '../../src/services/platform';

export class FakePhotoService implements PhotoService {
  readonly pickCalls: PickPhotosOptions[] = [];
  /** Overrides the default result, which is one new photo per call. */
  pickResult: PickPhotosResult | null = null;

  pickPhotos = async (
    options: PickPhotosOptions,
  ): Promise<PickPhotosResult> => {
    this.pickCalls.push(options);
    const uri = `file:///photo-${this.pickCalls.length}.jpg`;
    return (
      this.pickResult ?? {status: 'picked', photos: [{uri, sizeBytes: 200_000}]}
    );
  };

  createFilePart = ({uri}: LocalPhoto) => ({
    uri,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
}
