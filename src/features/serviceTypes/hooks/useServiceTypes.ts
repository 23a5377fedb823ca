import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {
  createIdempotencyKey,
  createServiceType,
  listServiceTypes,
  listServiceTypesQueryKey,
  updateServiceType,
  type ServiceTypeCreate,
  type ServiceTypeRead,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';

/** True for a service type that New request lists. */
export function isOffered({kind, active}: ServiceTypeRead): boolean {
  return kind === 'standard' && active;
}

export function useServiceTypes() {
  return useAllPagesQuery({
    queryKey: listServiceTypesQueryKey(),
    fetchPage: cursor => listServiceTypes({query: {cursor}}),
  });
}

/** Creates a service type, or updates the one with `id`. */
export function useSaveServiceType(id?: string) {
  const [idempotencyKey] = useState(createIdempotencyKey);
  const headers = {'Idempotency-Key': idempotencyKey};

  return useMutation({
    mutationFn: (body: ServiceTypeCreate) =>
      id
        ? updateServiceType({path: {id}, body})
        : createServiceType({headers, body}),
    meta: {invalidates: ['service-types', 'reports']},
  });
}
