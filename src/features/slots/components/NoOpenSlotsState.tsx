import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../shared/components';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useCurrentUser} from '../../auth';

export function NoOpenSlotsState() {
  const {t} = useTranslation();
  const {firm} = useFirmConfig();
  const {openDialer} = useExternalLinks();
  const isCustomer = useCurrentUser().role === 'customer';
  const callAction = {
    icon: 'call-outline',
    label: t('common.call'),
    onPress: () => openDialer(firm.phone),
  } as const;

  return (
    <EmptyState
      isCompact
      illustration="calendar"
      title={t('slots.picker.emptyTitle')}
      message={t(
        `slots.picker.${isCustomer ? 'emptyMessage' : 'officeEmptyMessage'}`,
      )}
      action={isCustomer ? callAction : undefined}
    />
  );
}
