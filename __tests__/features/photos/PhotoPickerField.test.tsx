import {screen, waitFor} from '@testing-library/react-native';
import {PhotoPickerField, usePhotoUploads} from '../../../src/features/photos';
import {getApiCalls, renderComponent, setOnline} from '../../support';
import {pressControl} from '../../support/pressControl';

function PhotoForm() {
  const uploads = usePhotoUploads('photos');
  return <PhotoPickerField uploads={uploads} title="Photos" hint="Optional" />;
}

it('offers Settings when the camera permission is denied', async () => {
  const {user, services} = await renderComponent(<PhotoForm />);
  services.photos.pickResult = {status: 'denied'};

  await pressControl(user, 'button', 'Take photo');
  await pressControl(user, 'button', 'Open Settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

it('keeps five photos when the picker returns six', async () => {
  const {user, services} = await renderComponent(<PhotoForm />);
  const photos = Array(6).fill({uri: 'file:///photo.jpg', sizeBytes: 1000});
  services.photos.pickResult = {status: 'picked', photos};

  await pressControl(user, 'button', 'From gallery');

  expect(await screen.findByText(/You can add up to 5 photos/)).toBeVisible();
  expect(screen.getByText('5 of 5')).toBeVisible();
});

it('leaves out a photo of more than 5 MB', async () => {
  const {user, services} = await renderComponent(<PhotoForm />);
  const photos = [{uri: 'file:///photo.jpg', sizeBytes: 5_242_881}];
  services.photos.pickResult = {status: 'picked', photos};

  await pressControl(user, 'button', 'From gallery');

  expect(await screen.findByText(/because it is over 5 MB/)).toBeVisible();
  expect(screen.getByText('0 of 5')).toBeVisible();
});

it('uploads a photo that was taken offline on reconnection', async () => {
  const {user, services} = await renderComponent(<PhotoForm />);
  await setOnline(services, false);
  await pressControl(user, 'button', 'Take photo');
  await screen.findByText(/will upload as soon as you are back online/);

  await setOnline(services, true);

  await waitFor(() => expect(getApiCalls('uploadPhoto')).toHaveLength(1));
});
