import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../shared/components';
import {useCallOfficeAction} from '../../../shared/hooks/useCallOfficeAction';

interface NoServicesStateProps {
  isForCaller: boolean;
}

export function NoServicesState({isForCaller}: NoServicesStateProps) {
  const {t} = useTranslation();
  const callAction = useCallOfficeAction();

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
