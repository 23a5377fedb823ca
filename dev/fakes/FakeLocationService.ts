import type {
  Coordinates,
  LocationFailure,
  LocationService,
  LocationSharingOptions,
  PositionResult,
} from '../../src/services/platform';

export class FakeLocationService implements LocationService {
  coordinates: Coordinates = {lat: 12.9716, lng: 77.5946};
  failure: LocationFailure | null = null;
  /** The options of the active sharing, or null. */
  sharing: LocationSharingOptions | null = null;

  hasPermission = async () => this.failure !== 'denied';

  getCurrentPosition = async (): Promise<PositionResult> =>
    this.failure
      ? {status: this.failure}
      : {status: 'located', coordinates: this.coordinates};

  startSharing = async (options: LocationSharingOptions) => {
    this.sharing = this.failure ? null : options;
    return this.failure ?? ('started' as const);
  };

  stopSharing = async () => {
    this.sharing = null;
  };

  emitPosition(coordinates: Coordinates): void {
    this.coordinates = coordinates;
    this.sharing?.onPosition(coordinates);
  }
}
