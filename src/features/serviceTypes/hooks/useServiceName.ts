import {useTranslation} from 'react-i18next';
import type {ServiceTypeRead} from '../../../services/api';

type NamedService = Pick<ServiceTypeRead, 'name' | 'kind'>;

/** Built-in service types have translated names. The manager's own names stay as entered. */
export function useServiceName(): (service: NamedService) => string {
  const {t} = useTranslation();
  return ({name, kind}) =>
    kind === 'standard' ? name : t(`serviceTypes.builtIn.${kind}`);
}
