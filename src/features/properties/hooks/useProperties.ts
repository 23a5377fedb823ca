import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {
  createIdempotencyKey,
  createProperty,
  deletePropertyMutation,
  getPropertyOptions,
  getPropertyQueryKey,
  listProperties,
  listPropertiesQueryKey,
  updateProperty,
  type PropertyCreate,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';

/** Requests, contracts and customers embed properties and units. */
export const PROPERTY_MUTATION_META = {
  invalidates: ['properties', 'requests', 'contracts', 'customers'],
} as const;

/** Without `ownerId`, returns the signed-in customer's properties. */
export function useProperties(ownerId?: string) {
  return useAllPagesQuery({
    queryKey: listPropertiesQueryKey({query: {ownerId}}),
    fetchPage: cursor => listProperties({query: {ownerId, cursor}}),
  });
}

export function useProperty(id: string) {
  return useQuery(getPropertyOptions({path: {id}}));
}

/** Creates a property, or updates the one with `id`. */
export function useSaveProperty(id?: string) {
  const queryClient = useQueryClient();
  const [idempotencyKey] = useState(createIdempotencyKey);
  const headers = {'Idempotency-Key': idempotencyKey};
  return useMutation({
    async mutationFn(body: PropertyCreate) {
      const {data} = id
        ? await updateProperty({path: {id}, body})
        : await createProperty({body, headers});
      return data;
    },
    onSuccess: property =>
      queryClient.setQueryData(
        getPropertyQueryKey({path: {id: property.id}}),
        property,
      ),
    meta: PROPERTY_MUTATION_META,
  });
}

export function useDeleteProperty() {
  return useMutation({
    ...deletePropertyMutation(),
    meta: PROPERTY_MUTATION_META,
  });
}
