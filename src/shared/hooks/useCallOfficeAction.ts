import {useTranslation} from 'react-i18next';
import {useExternalLinks} from './useExternalLinks';
import {useFirmConfig} from './useFirmConfig';

export function useCallOfficeAction() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();

  return {
    icon: 'call-outline',
    label: t('common.call'),
    onPress: () => openDialer(firm.phone),
  } as const;
}
