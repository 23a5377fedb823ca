import {useQuery} from '@tanstack/react-query';
import {getContractOptions} from '../../../services/api';

/** Returns the dates between which a visit of `contractId` must take place. */
export function useContractPeriod(contractId: string | null): {
  minDate?: string;
  maxDate?: string;
} {
  const {data: contract} = useQuery({
    ...getContractOptions({path: {id: contractId ?? ''}}),
    enabled: contractId !== null,
  });
  return {minDate: contract?.startDate, maxDate: contract?.endDate};
}
