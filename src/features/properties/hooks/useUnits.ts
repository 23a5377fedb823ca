import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {
  createIdempotencyKey,
  createUnit,
  deleteUnitMutation,
  getUnitOptions,
  getUnitQueryKey,
  listRequestsInfiniteOptions,
  listUnits,
  listUnitsQueryKey,
  updateUnit,
  type UnitCreate,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {PROPERTY_MUTATION_META} from './useProperties';

/** With neither filter, returns the signed-in customer's units. */
export function useUnits(query: {propertyId?: string; ownerId?: string}) {
  return useAllPagesQuery({
    queryKey: listUnitsQueryKey({query}),
    fetchPage: cursor => listUnits({query: {...query, cursor}}),
  });
}

export function useUnit(id: string) {
  return useQuery(getUnitOptions({path: {id}}));
}

export function useUnitHistory(unitId: string) {
  return usePaginatedQuery(
    listRequestsInfiniteOptions({
      query: {
        unitId,
        status: [
          'pending_payment',
          'pending',
          'assigned',
          'on_the_way',
          'in_progress',
          'completed',
        ],
      },
    }),
  );
}

/** Creates a unit, or updates the one with `id`. */
export function useSaveUnit(id?: string) {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const headers = {'Idempotency-Key': idempotencyKey};
  return useMutation({
    async mutationFn(body: UnitCreate) {
      const {data} = id
        ? await updateUnit({path: {id}, body})
        : await createUnit({body, headers});
      return data;
    },
    onSuccess: unit =>
      queryClient.setQueryData(getUnitQueryKey({path: {id: unit.id}}), unit),
    meta: PROPERTY_MUTATION_META,
  });
}

export function useDeleteUnit() {
  return useMutation({...deleteUnitMutation(), meta: PROPERTY_MUTATION_META});
}
