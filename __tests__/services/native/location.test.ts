import Geolocation from '@react-native-community/geolocation';
import {request} from 'react-native-permissions';
import {createLocationService} from '../../../src/services/native/location.service';
import {
  startLocationForegroundService,
  stopLocationForegroundService,
} from '../../../src/services/native/notifications.service';
import {emitAppState} from '../../support/emitAppState';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('../../../src/services/native/notifications.service', () => ({
  startLocationForegroundService: jest.fn(),
  stopLocationForegroundService: jest.fn(),
}));

const {clearWatch, setRNConfiguration, watchPosition} =
  jest.mocked(Geolocation);
const options = {
  destination: {lat: 13, lng: 78},
  notification: {channelName: 'Location', title: 'Sharing', body: 'On the way'},
  onPosition: jest.fn(),
  onFailure: jest.fn(),
};
let service;

const buildPosition = (latitude, timestamp = 0) => ({
  coords: {latitude, longitude: 77},
  timestamp,
});
const buildError = code => ({code, PERMISSION_DENIED: 1});
const emitPosition = position => watchPosition.mock.lastCall[0](position);
const emitError = error => watchPosition.mock.lastCall[1](error);

beforeEach(() => {
  service = createLocationService();
});

describe('getCurrentPosition', () => {
  /** Runs `emitEvents` once the native watch has started. */
  async function getPositionAfter(emitEvents) {
    const result = service.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(0);
    emitEvents();
    return result;
  }

  it('returns the coordinates of the fix', async () => {
    expect(
      await getPositionAfter(() => emitPosition(buildPosition(12))),
    ).toEqual({
      status: 'located',
      coordinates: {lat: 12, lng: 77},
    });
  });

  it('does not request the always level', async () => {
    await getPositionAfter(() => emitPosition(buildPosition(12)));

    expect(setRNConfiguration.mock.lastCall[0].authorizationLevel).toBe(
      'whenInUse',
    );
  });

  it('returns denied when the permission is blocked', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    expect(await service.getCurrentPosition()).toEqual({status: 'denied'});
  });

  it('returns denied when the provider reports a denial', async () => {
    expect(await getPositionAfter(() => emitError(buildError(1)))).toEqual({
      status: 'denied',
    });
  });

  it('returns a fix that follows an unavailable error', async () => {
    const result = await getPositionAfter(() => {
      emitError(buildError(2));
      emitPosition(buildPosition(12));
    });

    expect(result.status).toBe('located');
  });

  it('returns unavailable when the provider does not answer in 15 s', async () => {
    expect(
      await getPositionAfter(() => jest.advanceTimersByTime(15_000)),
    ).toEqual({
      status: 'unavailable',
    });
  });

  it.each([
    ['a fix', () => emitPosition(buildPosition(12))],
    ['the timeout', () => jest.advanceTimersByTime(15_000)],
  ])('ends the native watch after %s', async (_event, emitEvents) => {
    await getPositionAfter(emitEvents);

    expect(clearWatch.mock.calls).toEqual([[1000]]);
  });

  it('returns the latest fix without a native request while sharing', async () => {
    await service.startSharing(options);
    emitPosition(buildPosition(12));

    expect(await service.getCurrentPosition()).toEqual({
      status: 'located',
      coordinates: {lat: 12, lng: 77},
    });
    expect(watchPosition).toHaveBeenCalledTimes(1);
  });
});

describe('startSharing', () => {
  it('reports the first fix, then one every 30 s', async () => {
    await service.startSharing(options);

    emitPosition(buildPosition(10, 0));
    emitPosition(buildPosition(11, 29_999));
    emitPosition(buildPosition(12, 30_000));

    expect(options.onPosition.mock.calls).toEqual([
      [{lat: 10, lng: 77}],
      [{lat: 12, lng: 77}],
    ]);
  });

  it('requests fixes from a stationary phone', async () => {
    await service.startSharing(options);

    expect(watchPosition.mock.lastCall[2].distanceFilter).toBe(0);
  });

  it('lets the library request the always level, which enables iOS background updates', async () => {
    await service.startSharing(options);

    expect(setRNConfiguration.mock.lastCall[0]).toMatchObject({
      authorizationLevel: 'always',
      skipPermissionRequests: false,
    });
  });

  it('starts the foreground service with the translated texts', async () => {
    await service.startSharing(options);

    expect(startLocationForegroundService).toHaveBeenCalledWith({
      channelName: 'Location',
      title: 'Sharing',
      body: 'On the way',
    });
  });

  it('starts nothing when the permission is blocked', async () => {
    jest.mocked(request).mockResolvedValueOnce('blocked');

    expect(await service.startSharing(options)).toBe('denied');
    expect(watchPosition).not.toHaveBeenCalled();
    expect(startLocationForegroundService).not.toHaveBeenCalled();
  });

  it('reports a permission that is revoked while sharing', async () => {
    await service.startSharing(options);

    emitError(buildError(1));

    expect(options.onFailure).toHaveBeenCalledWith('denied');
  });

  it('keeps the native watch on a second call', async () => {
    await service.startSharing(options);

    await service.startSharing(options);

    expect(watchPosition).toHaveBeenCalledTimes(1);
    expect(clearWatch).not.toHaveBeenCalled();
  });

  it("reports the next fix at once to a second call's callback", async () => {
    const onPosition = jest.fn();
    await service.startSharing(options);
    emitPosition(buildPosition(10, 0));

    await service.startSharing({...options, onPosition});
    emitPosition(buildPosition(11, 5_000));

    expect(onPosition.mock.calls).toEqual([[{lat: 11, lng: 77}]]);
  });

  it('restarts the watch when the app returns to the foreground', async () => {
    await service.startSharing(options);

    emitAppState('active');

    expect(clearWatch).toHaveBeenCalledTimes(1);
    expect(watchPosition).toHaveBeenCalledTimes(2);
  });
});

describe('stopSharing', () => {
  it('ends a sharing that was still waiting for permission', async () => {
    await Promise.all([service.startSharing(options), service.stopSharing()]);

    expect(clearWatch).toHaveBeenCalledWith(1000);
    expect(stopLocationForegroundService).toHaveBeenCalledTimes(1);
  });

  it('prevents a restart when the app returns to the foreground', async () => {
    await service.startSharing(options);
    await service.stopSharing();

    emitAppState('active');

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  it('makes no native call when nothing is shared', async () => {
    await service.stopSharing();

    expect(stopLocationForegroundService).not.toHaveBeenCalled();
  });
});
