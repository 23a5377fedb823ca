import {Platform} from 'react-native';
import {
  PERMISSIONS,
  check,
  checkNotifications,
  openSettings,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {PermissionService, PushPermission} from '../platform';

type AccessResult = 'granted' | 'denied' | 'unavailable';

const ACCESS_RESULTS: Record<PermissionStatus, AccessResult> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

const PUSH_PERMISSIONS: Record<PermissionStatus, PushPermission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissionService: PermissionService = {
  openSettings: () => openSettings('application'),
};

export async function requestCameraAccess(): Promise<AccessResult> {
  // Android delegates to the camera app, which needs no permission from this app.
  if (Platform.OS === 'android') {
    return 'granted';
  }
  return ACCESS_RESULTS[await request(PERMISSIONS.IOS.CAMERA)];
}

export async function hasLocationAccess(): Promise<boolean> {
  const status = await check(
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
      : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  );
  return ACCESS_RESULTS[status] === 'granted';
}

export async function requestLocationAccess(): Promise<AccessResult> {
  if (Platform.OS === 'ios') {
    return ACCESS_RESULTS[await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  }
  // Android 12+ requires both in one request. Choosing "Approximate" grants only the coarse one.
  const {ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION} = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return ACCESS_RESULTS[statuses[ACCESS_COARSE_LOCATION]];
}

export async function getPushPermission(): Promise<PushPermission> {
  const {status} = await checkNotifications();
  return PUSH_PERMISSIONS[status];
}

export async function requestPushPermission(): Promise<PushPermission> {
  const {status} = await requestNotifications(['alert', 'sound']);
  return PUSH_PERMISSIONS[status];
}
