import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {resolveLanguage} from '../../i18n';
import {createFormatters, type Formatters} from '../utils/formatters.utils';
import {useFirmConfig} from './useFirmConfig';

/** Formatters bound to the app's language and the firm's region, currency and date. */
export function useFormatters(): Formatters {
  const language = resolveLanguage(useTranslation().i18n.language);
  const config = useFirmConfig();

  return useMemo(() => createFormatters(language, config), [language, config]);
}
