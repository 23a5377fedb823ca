import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createFieldSchemas,
  type FieldSchemas,
} from '../utils/fieldSchemas.utils';
import {useFormatters} from './useFormatters';

/** Zod schemas for common inputs, with messages in the app's language. */
export function useFieldSchemas(): FieldSchemas {
  const {t} = useTranslation();
  const formatters = useFormatters();

  return useMemo(() => createFieldSchemas(t, formatters), [t, formatters]);
}
