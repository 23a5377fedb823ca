import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ContractDetail} from '../../../services/api';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ContractTerms} from '../hooks/useContractForm';
import {useContract, useUpdateContract} from '../hooks/useContracts';
import {ContractForm, type CompleteForm} from './ContractForm';

interface EditContractViewProps {
  contractId: string;
}

export function EditContractView({contractId}: EditContractViewProps) {
  const {t} = useTranslation();
  const query = useContract(contractId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('contracts.form.editTitle')} />}>
      {contract => <EditContractForm contract={contract} />}
    </QueryScreen>
  );
}

function EditContractForm({contract}: {contract: ContractDetail}) {
  const {t} = useTranslation();
  const mutation = useUpdateContract();
  const {startDate, endDate, visitsIncluded, visitsUsed, units} = contract;
  const [initialTerms] = useState({
    startDate,
    endDate,
    visitsIncluded,
    visitsUsed,
    unitIds: units.map(unit => unit.id),
  });

  function handleSubmit(terms: ContractTerms, completeForm: CompleteForm) {
    // An unchanged `visitsUsed` is omitted, because a visit can be completed while the form is open.
    const body =
      terms.visitsUsed === initialTerms.visitsUsed
        ? {...terms, visitsUsed: undefined}
        : terms;
    mutation.mutate(
      {path: {id: contract.id}, body},
      {onSuccess: () => completeForm(t('contracts.form.saved'))},
    );
  }

  return (
    <ContractForm
      title={t('contracts.form.editTitle')}
      submitLabel={t('common.save')}
      customer={{id: contract.customerId, name: contract.customerName}}
      initialTerms={initialTerms}
      mutation={mutation}
      onSubmit={handleSubmit}
    />
  );
}
