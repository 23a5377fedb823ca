import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {Avatar, Row} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';

interface CustomerRowProps {
  customer: CustomerRead;
  onPress: () => void;
}

export function CustomerRow({customer, onPress}: CustomerRowProps) {
  const {t} = useTranslation();
  const {formatPhone} = useFormatters();
  const {name, phone, email, hasAccount, deletionRequestedAt} = customer;

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name || t('customers.unnamed')}
      subtitle={joinDetails(
        formatPhone(phone) || email,
        !hasAccount && t('customers.noApp'),
        deletionRequestedAt && t('customers.deletion.requested'),
      )}
      numberOfLines={2}
      onPress={onPress}
    />
  );
}
