import {useTranslation} from 'react-i18next';
import {Avatar, ListCard, Row} from '../../../shared/components';

interface ContractCustomerCardProps {
  /** Empty after the account is erased. */
  name: string;
  onPress?: () => void;
}

export function ContractCustomerCard({
  name,
  onPress,
}: ContractCustomerCardProps) {
  const {t} = useTranslation();

  return (
    <ListCard>
      <Row
        leading={<Avatar name={name} />}
        title={name || t('common.deletedAccount')}
        subtitle={t('contracts.detail.customer')}
        onPress={name ? onPress : undefined}
      />
    </ListCard>
  );
}
