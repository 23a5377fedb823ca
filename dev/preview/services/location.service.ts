import type {
  Coordinates,
  LocationService,
} from '../../../src/services/platform';
import {isPermissionDenied} from './permissions.service';

const DEMO_CITY_CENTER: Coordinates = {lat: 12.9716, lng: 77.6212};
/** Each trip starts about 2.5 km south-west of its destination. */
const START_OFFSET_DEGREES: Coordinates = {lat: -0.016, lng: -0.017};
const STEP_INTERVAL_MS = 2000;
const STEP_COUNT = 60;

const hasSignal = !new URLSearchParams(window.location.search).has(
  'noLocationSignal',
);

export function createLocationService(): LocationService {
  let coordinates = DEMO_CITY_CENTER;
  let timer: number | undefined;

  return {
    hasPermission: async () => !isPermissionDenied,
    getCurrentPosition: async () =>
      isPermissionDenied
        ? {status: 'denied'}
        : {status: 'located', coordinates},

    async startSharing({destination, onPosition}) {
      if (isPermissionDenied) {
        return 'denied';
      }
      if (!hasSignal) {
        return 'unavailable';
      }
      let stepIndex = 0;
      function reportNextPosition() {
        const remainingFraction = Math.max(0, 1 - stepIndex / STEP_COUNT);
        stepIndex += 1;
        coordinates = {
          lat: destination.lat + START_OFFSET_DEGREES.lat * remainingFraction,
          lng: destination.lng + START_OFFSET_DEGREES.lng * remainingFraction,
        };
        onPosition(coordinates);
      }
      window.clearInterval(timer);
      timer = window.setInterval(reportNextPosition, STEP_INTERVAL_MS);
      reportNextPosition();
      return 'started';
    },

    stopSharing: async () => window.clearInterval(timer),
  };
}
