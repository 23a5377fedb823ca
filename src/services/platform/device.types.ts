import type {Coordinates, Unsubscribe} from './common.types';

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PermissionService {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface CrashReportService {
  /** Reports the name and stack of `error`, without its message, which can contain personal data. */
  recordError(error: Error): void;
}

/** Each method rejects when no installed app handles the link. */
export interface LinkService {
  openDialer(phoneNumber: string): Promise<void>;
  composeSms(phoneNumber: string, body: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
  /** Also opens bank app links: `upi://` and Android's `intent://`. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface LanguageService {
  /** Returns BCP 47 tags such as `fr-CA`, in the user's order of preference. */
  getLanguageTags(): string[];
}

export type HapticFeedback = 'selection' | 'success';

export interface HapticService {
  trigger(feedback: HapticFeedback): void;
}

export interface SplashService {
  hide(): Promise<void>;
}
