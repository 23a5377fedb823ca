import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {invalidateTags, type CustomerRead} from '../../../services/api';
import {Card, Note, QueryList, SectionHeader} from '../../../shared/components';
import {RequestCard, useServiceRequests} from '../../requests';
import {ContactCard} from './ContactCard';
import {ContractsSection} from './ContractsSection';
import {LinkCodeCard} from './LinkCodeCard';
import {PropertiesSection} from './PropertiesSection';

interface CustomerRecordListProps {
  customer: CustomerRead;
  isEditable: boolean;
}

export function CustomerRecordList({
  customer,
  isEditable,
}: CustomerRecordListProps) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const historyQuery = useServiceRequests({customerId: customer.id});

  return (
    <QueryList
      query={historyQuery}
      getKey={serviceRequest => serviceRequest.id}
      renderItem={serviceRequest => (
        <RequestCard serviceRequest={serviceRequest} />
      )}
      onRefresh={() =>
        invalidateTags(queryClient, [
          'contracts',
          'customers',
          'properties',
          'requests',
        ])
      }
      header={
        <>
          <ContactCard customer={customer} />
          {isEditable && !customer.hasAccount && (
            // A new phone number revokes the code that the card displays.
            <LinkCodeCard key={customer.phone} customer={customer} />
          )}
          <PropertiesSection customerId={customer.id} isEditable={isEditable} />
          <ContractsSection customerId={customer.id} isEditable={isEditable} />
          <SectionHeader title={t('customers.detail.history')} />
        </>
      }
      empty={
        <Card>
          <Note
            icon="document-text-outline"
            text={t('customers.detail.noHistory')}
          />
        </Card>
      }
    />
  );
}
