import {useTranslation} from 'react-i18next';
import type {CustomerRead} from '../../../services/api';
import {ListCard, Notice} from '../../../shared/components';
import {CustomerRow} from './CustomerRow';

interface DuplicatesSectionProps {
  customers: CustomerRead[];
  onOpen: (customer: CustomerRead) => void;
}

export function DuplicatesSection({customers, onOpen}: DuplicatesSectionProps) {
  const {t} = useTranslation();

  return (
    <>
      <Notice
        tone="warning"
        title={t('customers.form.duplicateTitle')}
        message={t('customers.form.duplicateMessage')}
      />
      <ListCard>
        {customers.map(customer => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => onOpen(customer)}
          />
        ))}
      </ListCard>
    </>
  );
}
