import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  cancelContractMutation,
  createContractMutation,
  getContractOptions,
  getContractQueryKey,
  getCustomerOptions,
  listContracts,
  listContractsInfiniteOptions,
  listContractsQueryKey,
  listRequests,
  listRequestsQueryKey,
  renewContractMutation,
  updateContractMutation,
  type ContractDetail,
  type ContractFilter,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

const MUTATION_META = {invalidates: ['contracts', 'customers']} as const;

/** Returns all contracts of the signed-in customer or, for the office, of `customerId`. */
export function useContracts({customerId}: {customerId?: string} = {}) {
  return useAllPagesQuery({
    queryKey: listContractsQueryKey({query: {customerId}}),
    fetchPage: cursor => listContracts({query: {customerId, cursor}}),
  });
}

export function useContractPages(
  query: {search?: string; filter?: ContractFilter} = {},
) {
  return usePaginatedQuery(listContractsInfiniteOptions({query}));
}

export function useContract(id: string) {
  return useQuery(getContractOptions({path: {id}}));
}

export function useContractCustomer(id: string) {
  return useQuery(getCustomerOptions({path: {id}}));
}

export function useContractVisits(contractId: string) {
  const query = {contractId, order: 'latest'} as const;
  return useAllPagesQuery({
    queryKey: listRequestsQueryKey({query}),
    fetchPage: cursor => listRequests({query: {...query, cursor}}),
  });
}

function useSavedContractOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (contract: ContractDetail) =>
      queryClient.setQueryData(
        getContractQueryKey({path: {id: contract.id}}),
        contract,
      ),
    meta: MUTATION_META,
  };
}

export function useCreateContract() {
  return useMutation({
    ...createContractMutation(),
    ...useSavedContractOptions(),
  });
}

export function useUpdateContract() {
  return useMutation({
    ...updateContractMutation(),
    ...useSavedContractOptions(),
  });
}

export function useRenewContract() {
  return useMutation({
    ...renewContractMutation(),
    ...useSavedContractOptions(),
  });
}

export function useCancelContract({onSuccess}: {onSuccess: () => void}) {
  return useMutation({
    ...cancelContractMutation(),
    onSuccess,
    meta: MUTATION_META,
  });
}
