// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './locales/en';
import {es} from './locales/es';
import {fr} from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export const LANGUAGES = ['en', 'es', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

const DEFAULT_LANGUAGE: Language = 'en';

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
};

/** Maps a BCP 47 tag such as `fr-CA` to a supported language, or to the default. */
export function resolveLanguage(languageTag: string): Language {
  const [languageCode] = languageTag.split('-');
  return (
    LANGUAGES.find(language => language === languageCode) ?? DEFAULT_LANGUAGE
  );
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    es: {translation: es},
    fr: {translation: fr},
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would be visible.
  interpolation: {escapeValue: false},
});
