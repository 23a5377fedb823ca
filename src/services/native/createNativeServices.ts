import type {PlatformServices} from '../platform';
import {createConnectivityService} from './connectivity.service';
import {hapticService, languageService, splashService} from './device.service';
import {linkService} from './links.service';
import {createLocationService} from './location.service';
import './messageEventPolyfill';
import {NativeMapView} from './NativeMapView';
import {NativeWebView} from './NativeWebView';
import {permissionService} from './permissions.service';
import {photoService} from './photos.service';
import {createPushService} from './push.service';
import {cacheStorage, secureStorage} from './storage.service';

/** The members that depend on a deployment's address and credentials. */
type DeploymentServices = Pick<
  PlatformServices,
  'apiBaseUrl' | 'identity' | 'crashReports'
>;

/** Call once, at the top level of an entry point: it registers background event handlers. */
export function createNativeServices(
  deploymentServices: DeploymentServices,
): PlatformServices {
  return {
    ...deploymentServices,
    secureStorage,
    cacheStorage,
    connectivity: createConnectivityService(),
    push: createPushService(),
    location: createLocationService(),
    photos: photoService,
    permissions: permissionService,
    links: linkService,
    languages: languageService,
    haptics: hapticService,
    splash: splashService,
    MapView: NativeMapView,
    WebView: NativeWebView,
  };
}
