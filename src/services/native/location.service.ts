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
  /** The next fix is reported at once, to the new callbacks. */
  setOptions(options: LocationSharingOptions): void;
  stop(): void;
}

export function createLocationService(): LocationService {
  // The library has one native watch, and a stop must wait for a start that is displaying the permission prompt.
  const enqueue = createTaskQueue();
  let watch: PositionWatch | null = null;

  async function startSharing(options: LocationSharingOptions) {
    const access = await requestLocationAccess();
    if (access !== 'granted') {
      await stopSharing();
      return access;
    }
    await startLocationForegroundService(options.notification);
    if (watch) {
      // Android starts a watch asynchronously, and never ends one that is cleared before it has started.
      watch.setOptions(options);
    } else {
      watch = startWatch(options);
    }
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
    getCurrentPosition: () =>
      enqueue(async () => watch?.getLatestResult() ?? requestPosition()),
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
  return watchFirstPosition();
}

// On Android, Geolocation.getCurrentPosition crashes when it is repeated after a failure:
// https://github.com/michalchudziak/react-native-geolocation/issues/357
function watchFirstPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    const timer = setTimeout(
      () => finishWatch({status: 'unavailable'}),
      POSITION_TIMEOUT_MS,
    );
    const watchId = Geolocation.watchPosition(
      ({coords}) =>
        finishWatch({
          status: 'located',
          coordinates: convertToCoordinates(coords),
        }),
      error => {
        // Both platforms can report `unavailable` while they are still acquiring a fix.
        if (getFailure(error) === 'denied') {
          finishWatch({status: 'denied'});
        }
      },
      FIX_OPTIONS,
    );

    function finishWatch(result: PositionResult) {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}

function startWatch(initialOptions: LocationSharingOptions): PositionWatch {
  let options = initialOptions;
  let latestResult: PositionResult = {status: 'unavailable'};
  let reportedAtMs = -Infinity;

  // iOS ignores the interval option, so the callback throttles.
  function handlePosition(position: GeolocationResponse) {
    const coordinates = convertToCoordinates(position.coords);
    latestResult = {status: 'located', coordinates};
    if (position.timestamp - reportedAtMs >= LOCATION_INTERVAL_MS) {
      reportedAtMs = position.timestamp;
      options.onPosition(coordinates);
    }
  }

  const watchPosition = () =>
    Geolocation.watchPosition(
      handlePosition,
      error => options.onFailure(getFailure(error)),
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
    setOptions(nextOptions) {
      options = nextOptions;
      reportedAtMs = -Infinity;
    },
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
