import type {ComponentType} from 'react';
import type {
  ConnectivityService,
  CrashReportService,
  HapticService,
  LanguageService,
  LinkService,
  PermissionService,
  SplashService,
} from './device.types';
import type {IdentityService} from './identity.types';
import type {LocationService} from './location.types';
import type {MapViewProps} from './map.types';
import type {PhotoService} from './photos.types';
import type {PushService} from './push.types';
import type {CacheStorage, KeyValueStorage} from './storage.types';
import type {WebViewProps} from './webView.types';

/** Everything that the app needs from the device. Each entry point passes an implementation to `App`. */
export interface PlatformServices {
  /** An absolute URL without a trailing slash. */
  apiBaseUrl: string;
  identity: IdentityService;
  secureStorage: KeyValueStorage;
  cacheStorage: CacheStorage;
  connectivity: ConnectivityService;
  push: PushService;
  location: LocationService;
  photos: PhotoService;
  permissions: PermissionService;
  crashReports: CrashReportService;
  links: LinkService;
  languages: LanguageService;
  haptics: HapticService;
  splash: SplashService;
  MapView: ComponentType<MapViewProps>;
  WebView: ComponentType<WebViewProps>;
}
