import {useQuery} from '@tanstack/react-query';
import {listContractsOptions} from '../../../services/api';

/** Returns all contracts of the signed-in customer or, for the office, of `customerId`. */
export function useContracts({customerId}: {customerId?: string} = {}) {
  return useQuery({
    ...listContractsOptions({query: {customerId, limit: 200}}),
    select: page => page.items,
  });
}
