import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../shared/components';
import {useCallOfficeAction} from '../../../shared/hooks/useCallOfficeAction';
import {useCurrentUser} from '../../auth';

export function NoOpenSlotsState() {
  const {t} = useTranslation();
  const isCustomer = useCurrentUser().role === 'customer';
  const callAction = useCallOfficeAction();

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
