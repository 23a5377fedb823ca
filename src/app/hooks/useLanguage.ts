import {useLayoutEffect} from 'react';
import {i18n, LANGUAGES, resolveLanguage} from '../../i18n';
import {usePlatformServices} from '../../services/platform';

function isSupported(languageTag: string): boolean {
  return LANGUAGES.some(language => languageTag.split('-')[0] === language);
}

/** Applies `userLocale`, or without one the device's first supported language. */
export function useLanguage(userLocale?: string): void {
  const {languages} = usePlatformServices();

  useLayoutEffect(() => {
    const languageTag =
      userLocale ?? languages.getLanguageTags().find(isSupported) ?? '';
    i18n.changeLanguage(resolveLanguage(languageTag));
  }, [userLocale, languages]);
}
