import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  createTaskQueue,
  subscribeToForeground,
  type LocationFailure,
  type LocationService,
  type LocationSharingOptions,
  type PositionResult,
} from '../platform';
import {convertToCoordinates} from './coordinates.utils';
import {
  startLocationForegroundService,
  stopLocationForegroundService,
} from './notifications.service';
import {hasLocationAccess, requestLocationAccess} from './permissions.service';

const LOCATION_INTERVAL_MS = 30_000;
const POSITION_TIMEOUT_MS = 15_000;
const FIX_OPTIONS = {
  enableHighAccuracy: true,
  // With the default of 100 m, a stationary phone reports nothing.
  distanceFilter: 0,
  interval: 5_000,
  maximumAge: 10_000,
};

interface PositionWatch {
  getLatestResult(): PositionResult;
  stop(): void;
}

export function createLocationService(): LocationService {
  // A stop must wait for a start that is still displaying the permission prompt.
  const enqueue = createTaskQueue();
  let watch: PositionWatch | null = null;

  async function startSharing(options: LocationSharingOptions) {
    const access = await requestLocationAccess();
    if (access !== 'granted') {
      await stopSharing();
      return access;
    }
    await startLocationForegroundService(options.notification);
    watch?.stop();
    watch = startWatch(options);
    return 'started';
  }

  async function stopSharing() {
    if (watch) {
      watch.stop();
      watch = null;
      await stopLocationForegroundService();
    }
  }

  return {
    hasPermission: hasLocationAccess,
    // On iOS, Geolocation.getCurrentPosition ends an active watch.
    getCurrentPosition: async () =>
      watch?.getLatestResult() ?? requestPosition(),
    startSharing: options => enqueue(() => startSharing(options)),
    stopSharing: () => enqueue(stopSharing),
  };
}

async function requestPosition(): Promise<PositionResult> {
  const access = await requestLocationAccess();
  if (access !== 'granted') {
    return {status: access};
  }
  configureGeolocation('whenInUse');
  return new Promise(resolve => {
    // The Play services provider ignores the timeout option.
    setTimeout(() => resolve({status: 'unavailable'}), POSITION_TIMEOUT_MS);
    Geolocation.getCurrentPosition(
      position =>
        resolve({
          status: 'located',
          coordinates: convertToCoordinates(position.coords),
        }),
      error => resolve({status: getFailure(error)}),
      {...FIX_OPTIONS, timeout: POSITION_TIMEOUT_MS},
    );
  });
}

function startWatch({
  onPosition,
  onFailure,
}: LocationSharingOptions): PositionWatch {
  let latestResult: PositionResult = {status: 'unavailable'};
  let reportedAtMs = -Infinity;

  // iOS ignores the interval option, so the callback throttles.
  function handlePosition(position: GeolocationResponse) {
    const coordinates = convertToCoordinates(position.coords);
    latestResult = {status: 'located', coordinates};
    if (position.timestamp - reportedAtMs >= LOCATION_INTERVAL_MS) {
      reportedAtMs = position.timestamp;
      onPosition(coordinates);
    }
  }

  const watchPosition = () =>
    Geolocation.watchPosition(
      handlePosition,
      error => onFailure(getFailure(error)),
      FIX_OPTIONS,
    );

  configureGeolocation('always');
  let watchId = watchPosition();
  // iOS pauses updates after a long stop, and Android starts none while location is off. Neither resumes.
  const unsubscribe = subscribeToForeground(() => {
    Geolocation.clearWatch(watchId);
    watchId = watchPosition();
  });

  return {
    getLatestResult: () => latestResult,
    stop() {
      unsubscribe();
      Geolocation.clearWatch(watchId);
    },
  };
}

// On iOS the library enables background updates only when it requests the `always` level itself.
function configureGeolocation(
  authorizationLevel: 'whenInUse' | 'always',
): void {
  Geolocation.setRNConfiguration({
    authorizationLevel,
    skipPermissionRequests: Platform.OS === 'android',
    locationProvider: 'playServices',
  });
}

function getFailure(error: GeolocationError): LocationFailure {
  return error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable';
}
