import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createIdempotencyKey} from '../../../services/api';
import {BackHeader, QueryScreen} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useStackNavigation} from '../../../shared/navigation';
import type {ContractTerms} from '../hooks/useContractForm';
import {useContractCustomer, useCreateContract} from '../hooks/useContracts';
import {ContractForm, type CompleteForm} from './ContractForm';

const DEFAULT_TERMS = {
  unitIds: [],
  endDate: '',
  visitsIncluded: 4,
  visitsUsed: 0,
};

interface NewContractViewProps {
  customerId: string;
}

export function NewContractView({customerId}: NewContractViewProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const {currentDate} = useFirmConfig();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const query = useContractCustomer(customerId);
  const mutation = useCreateContract();
  const title = t('contracts.form.createTitle');

  function handleSubmit(terms: ContractTerms, completeForm: CompleteForm) {
    mutation.mutate(
      {
        headers: {'Idempotency-Key': idempotencyKey},
        body: {...terms, customerId, endDate: terms.endDate || null},
      },
      {
        onSuccess: ({id}) =>
          completeForm(t('contracts.form.created'), () =>
            navigation.replace('ContractDetail', {contractId: id}),
          ),
      },
    );
  }

  return (
    <QueryScreen query={query} header={<BackHeader title={title} />}>
      {customer => (
        <ContractForm
          title={title}
          submitLabel={t('contracts.form.create')}
          customer={customer}
          initialTerms={{...DEFAULT_TERMS, startDate: currentDate}}
          mutation={mutation}
          onSubmit={handleSubmit}
        />
      )}
    </QueryScreen>
  );
}
