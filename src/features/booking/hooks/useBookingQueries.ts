import {useQuery} from '@tanstack/react-query';
import {getCustomerOptions, listRequestsOptions} from '../../../services/api';
import {useProperties, useUnits} from '../../properties';
import {useServiceTypes} from '../../serviceTypes';

/** Joins the lists that step 1 needs into one query state. */
export function useBookingCatalog(ownerId: string | undefined) {
  const queries = [
    useProperties(ownerId),
    useUnits({ownerId}),
    useServiceTypes(),
  ] as const;
  const [{data: properties}, {data: units}, {data: serviceTypes}] = queries;

  return {
    data: properties &&
      units &&
      serviceTypes && {properties, units, serviceTypes},
    error: queries.find(query => query.error)?.error,
    isPaused: queries.some(query => query.isPaused),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

/** Returns the name of the customer for whom the office is booking. */
export function useCallerName(ownerId: string | undefined): string | undefined {
  const {data} = useQuery({
    ...getCustomerOptions({path: {id: ownerId ?? ''}}),
    enabled: ownerId !== undefined,
  });
  return data?.name;
}

/** Returns the id of the request that an earlier attempt with `idempotencyKey` created. */
export function useBookedRequestId(
  idempotencyKey: string | null,
): string | undefined {
  const {data} = useQuery({
    ...listRequestsOptions({query: {idempotencyKey}}),
    enabled: idempotencyKey !== null,
  });
  return data?.items.at(0)?.id;
}
