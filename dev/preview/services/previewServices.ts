import type {PlatformServices} from '../../../src/services/platform';
import {createTestIdentityService} from '../../testLogins/createTestIdentityService';
import {PreviewMapView} from '../map/PreviewMapView';
import {connectivityService} from './connectivity.service';
import {linkService} from './links.service';
import {createLocationService} from './location.service';
import {permissionService} from './permissions.service';
import {photoService} from './photos.service';
import {PreviewWebView} from './PreviewWebView';
import {createPushService} from './push.service';
import {createTabStorage} from './storage.service';

// The preview's dev server proxies the API.
const apiBaseUrl = window.location.origin;
const cacheStorage = createTabStorage('cache');

export const previewServices: PlatformServices = {
  apiBaseUrl,
  identity: createTestIdentityService(apiBaseUrl),
  secureStorage: createTabStorage('secure'),
  cacheStorage,
  connectivity: connectivityService,
  push: createPushService(cacheStorage),
  location: createLocationService(),
  photos: photoService,
  permissions: permissionService,
  crashReports: {recordError: error => console.error(error)},
  links: linkService,
  languages: {getLanguageTags: () => [...navigator.languages]},
  haptics: {trigger: () => {}},
  splash: {hide: async () => {}},
  MapView: PreviewMapView,
  WebView: PreviewWebView,
};
