import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import {
  getPushPermission,
  hasLocationAccess,
  permissionService,
  requestCameraAccess,
  requestLocationAccess,
  requestPushPermission,
} from '../../../src/services/native/permissions.service';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('maps the iOS location status %s to %s', async (status, expectedAccess) => {
  Platform.OS = 'ios';
  jest.mocked(request).mockResolvedValue(status);

  expect(await requestLocationAccess()).toBe(expectedAccess);
});

it('accepts approximate location on Android', async () => {
  Platform.OS = 'android';
  jest.mocked(requestMultiple).mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await requestLocationAccess()).toBe('granted');
});

it.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
])(
  'maps the checked location status %s to %s',
  async (status, expectedHasAccess) => {
    jest.mocked(check).mockResolvedValue(status);

    expect(await hasLocationAccess()).toBe(expectedHasAccess);
  },
);

it('needs no camera permission on Android', async () => {
  Platform.OS = 'android';
  jest.mocked(request).mockResolvedValue('blocked');

  expect(await requestCameraAccess()).toBe('granted');
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])(
  'maps the notification status %s to %s',
  async (status, expectedPermission) => {
    jest.mocked(checkNotifications).mockResolvedValue({status});

    expect(await getPushPermission()).toBe(expectedPermission);
  },
);

it('returns blocked when the user refuses the notification prompt', async () => {
  jest.mocked(requestNotifications).mockResolvedValue({status: 'blocked'});

  expect(await requestPushPermission()).toBe('blocked');
});

it("opens the app's page in Settings", async () => {
  await permissionService.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
