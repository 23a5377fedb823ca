import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';

interface NoServicesStateProps {
  isForCaller: boolean;
}

export function NoServicesState({isForCaller}: NoServicesStateProps) {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const callAction = {
    icon: 'call-outline',
    label: t('common.call'),
    onPress: () => openDialer(firm.phone),
  } as const;

  return (
    <EmptyState
      isCompact
      illustration="jobs"
      title={t('booking.selection.noServicesTitle')}
      message={t(
        `booking.selection.${isForCaller ? 'officeNoServicesMessage' : 'noServicesMessage'}`,
      )}
      action={isForCaller ? undefined : callAction}
    />
  );
}
