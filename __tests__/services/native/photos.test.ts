import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {request} from 'react-native-permissions';
import {photoService} from '../../../src/services/native/photos.service';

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
  jest.mocked(launchCamera).mockResolvedValue({didCancel: true});
  jest.mocked(launchImageLibrary).mockResolvedValue({
    assets: [
      {uri: 'file:///a.jpg', fileSize: 1234, width: 1600},
      {uri: 'file:///b.png', fileSize: 5678, width: 738},
    ],
  });
});

it('returns the compressed files in the order of selection', async () => {
  expect(await pickFromGallery()).toEqual({
    status: 'picked',
    photos: [
      {uri: 'file:///a.jpg', sizeBytes: 1234},
      {uri: 'file:///b.png', sizeBytes: 5678},
    ],
  });
});

it.each([
  ['camera', launchCamera],
  ['gallery', launchImageLibrary],
])(
  'scales a %s photo to 1600 px at quality 0.7',
  async (source, launchPicker) => {
    await photoService.pickPhotos({source, limit: 3});

    expect(launchPicker).toHaveBeenCalledWith(
      expect.objectContaining({maxWidth: 1600, maxHeight: 1600, quality: 0.7}),
    );
  },
);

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

it.each([
  ['Android cannot decode', {uri: 'file:///a.heic', fileSize: 1234, width: -1}],
  ['iOS cannot download', {uri: 'file:///a.jpg', width: 0}],
])('returns failed for a file that %s', async (_condition, asset) => {
  jest.mocked(launchImageLibrary).mockResolvedValue({assets: [asset]});

  expect(await pickFromGallery()).toEqual({status: 'failed'});
});

it('creates a file part with the name and type that Android requires', () => {
  expect(
    photoService.createFilePart({uri: 'file:///a.jpg', sizeBytes: 1}),
  ).toEqual({uri: 'file:///a.jpg', name: 'photo.jpg', type: 'image/jpeg'});
});
