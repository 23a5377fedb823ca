import ImageResizer from '@bam.tech/react-native-image-resizer';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photoService} from '../../../src/services/native/photos.service';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const takePhoto = () => photoService.pickPhotos({source: 'camera', limit: 3});
const pickFromGallery = () =>
  photoService.pickPhotos({source: 'gallery', limit: 3});

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(launchImageLibrary)
    .mockResolvedValue({
      assets: [{uri: 'file:///a.heic'}, {uri: 'file:///b.png'}],
    });
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockImplementation(async uri => ({uri: `${uri}.jpg`, size: 1234}));
});

it('returns the compressed files in the order of selection', async () => {
  expect(await pickFromGallery()).toEqual({
    status: 'picked',
    photos: [
      {uri: 'file:///a.heic.jpg', sizeBytes: 1234},
      {uri: 'file:///b.png.jpg', sizeBytes: 1234},
    ],
  });
});

it('scales down to 1600 px at JPEG quality 70, without metadata', async () => {
  await pickFromGallery();

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///a.heic',
    1600,
    1600,
    'JPEG',
    70,
    0,
    null,
    false,
    {mode: 'contain', onlyScaleDown: true},
  );
});

it('passes the limit to the gallery picker', async () => {
  await pickFromGallery();

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({selectionLimit: 3}),
  );
});

it('requests no permission for the gallery', async () => {
  await pickFromGallery();

  expect(request).not.toHaveBeenCalled();
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
  [{errorCode: 'others'}, 'failed'],
])('maps the camera response %j to %s', async (response, expectedStatus) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await takePhoto()).toEqual({status: expectedStatus});
});

it('returns denied without opening the camera when its permission is blocked', async () => {
  jest.mocked(request).mockResolvedValueOnce('blocked');

  expect(await takePhoto()).toEqual({status: 'denied'});
  expect(launchCamera).not.toHaveBeenCalled();
});

it('returns failed when a file cannot be decoded', async () => {
  jest
    .mocked(ImageResizer.createResizedImage)
    .mockRejectedValue(new Error('Unable to load source image'));

  expect(await pickFromGallery()).toEqual({status: 'failed'});
});

it('creates a file part with the name and type that Android requires', () => {
  expect(
    photoService.createFilePart({uri: 'file:///a.jpg', sizeBytes: 1}),
  ).toEqual({uri: 'file:///a.jpg', name: 'photo.jpg', type: 'image/jpeg'});
});
