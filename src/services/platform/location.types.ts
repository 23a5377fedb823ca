import type {Coordinates} from './common.types';

/** `denied`: no permission. `unavailable`: location is switched off or has no fix. */
export type LocationFailure = 'denied' | 'unavailable';

export type PositionResult =
  {status: 'located'; coordinates: Coordinates} | {status: LocationFailure};

export interface LocationSharingOptions {
  destination: Coordinates;
  /** The translated texts of Android's foreground service notification. */
  notification: {channelName: string; title: string; body: string};
  onPosition: (coordinates: Coordinates) => void;
  /** Sharing stays active after a failure, and `onPosition` resumes with the next fix. */
  onFailure: (failure: LocationFailure) => void;
}

export interface LocationService {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Requests permission if necessary. */
  getCurrentPosition(): Promise<PositionResult>;
  /**
   * Requests permission if necessary, then reports the first fix and one every 30 s, also in
   * the background. Replaces any active sharing. Android requires the app to be visible at the call.
   */
  startSharing(
    options: LocationSharingOptions,
  ): Promise<'started' | LocationFailure>;
  stopSharing(): Promise<void>;
}
