import type {
  CrashReportService,
  HapticFeedback,
  HapticService,
  LanguageService,
  PermissionService,
  PlatformServices,
  SplashService,
} from '../../src/services/platform';
import {FakeConnectivityService} from './FakeConnectivityService';
import {FakeIdentityService} from './FakeIdentityService';
import {FakeLinkService} from './FakeLinkService';
import {FakeLocationService} from './FakeLocationService';
import {FakeMapView} from './FakeMapView';
import {FakePhotoService} from './FakePhotoService';
import {FakePushService} from './FakePushService';
import {FakeStorage} from './FakeStorage';
import {FakeWebView} from './FakeWebView';

class FakePermissionService implements PermissionService {
  openSettingsCount = 0;

  openSettings = async () => {
    this.openSettingsCount += 1;
  };
}

class FakeCrashReportService implements CrashReportService {
  readonly recordedErrors: Error[] = [];

  recordError = (error: Error) => {
    this.recordedErrors.push(error);
  };
}

class FakeLanguageService implements LanguageService {
  languageTags = ['en-IN'];

  getLanguageTags = () => this.languageTags;
}

class FakeHapticService implements HapticService {
  readonly triggeredFeedback: HapticFeedback[] = [];

  trigger = (feedback: HapticFeedback) => {
    this.triggeredFeedback.push(feedback);
  };
}

class FakeSplashService implements SplashService {
  isVisible = true;

  hide = async () => {
    this.isVisible = false;
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** A test sets the fakes' public fields to arrange results, and reads them to assert calls. */
export function createFakeServices() {
  return {
    apiBaseUrl: 'http://api.coolside.test',
    identity: new FakeIdentityService(),
    secureStorage: new FakeStorage(),
    cacheStorage: new FakeStorage(),
    connectivity: new FakeConnectivityService(),
    push: new FakePushService(),
    location: new FakeLocationService(),
    photos: new FakePhotoService(),
    permissions: new FakePermissionService(),
    crashReports: new FakeCrashReportService(),
    links: new FakeLinkService(),
    languages: new FakeLanguageService(),
    haptics: new FakeHapticService(),
    splash: new FakeSplashService(),
    MapView: FakeMapView,
    WebView: FakeWebView,
  } satisfies PlatformServices;
}
