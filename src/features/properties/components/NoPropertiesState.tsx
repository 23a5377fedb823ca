import {useTranslation} from 'react-i18next';
import {EmptyState, SubmitButton} from '../../../shared/components';
import {useCurrentUser} from '../../auth';

interface NoPropertiesStateProps {
  onAdd: () => void;
}

export function NoPropertiesState({onAdd}: NoPropertiesStateProps) {
  const {t} = useTranslation();
  const isCustomer = useCurrentUser().role === 'customer';

  return (
    <EmptyState
      illustration="property"
      title={t('properties.empty.title')}
      message={t(
        `properties.empty.${isCustomer ? 'message' : 'officeMessage'}`,
      )}>
      <SubmitButton
        icon="add"
        label={t('properties.addProperty')}
        onPress={onAdd}
      />
    </EmptyState>
  );
}
