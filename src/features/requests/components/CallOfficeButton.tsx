import {useTranslation} from 'react-i18next';
import {Button} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';

export function CallOfficeButton() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();

  return (
    <Button
      variant="tinted"
      icon="call-outline"
      label={t('requests.detail.callOffice')}
      onPress={() => openDialer(firm.phone)}
    />
  );
}
