import BootSplash from 'react-native-bootsplash';
import {trigger} from 'react-native-haptic-feedback';
import {getLocales} from 'react-native-localize';
import type {HapticService, LanguageService, SplashService} from '../platform';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

export const hapticService: HapticService = {
  trigger: feedback => trigger(HAPTIC_TYPES[feedback]),
};

export const languageService: LanguageService = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
};

export const splashService: SplashService = {
  hide: () => BootSplash.hide({fade: true}),
};
