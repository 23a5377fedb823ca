import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  API_TAGS,
  createCustomerMutation,
  createLinkCodeMutation,
  getCustomerOptions,
  linkAccountMutation,
  listCustomersInfiniteOptions,
  listCustomersOptions,
  queueDeletionMutation,
  updateCustomerMutation,
} from '../../../services/api';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';

export function useCustomers(search: string) {
  return usePaginatedQuery(listCustomersInfiniteOptions({query: {search}}));
}

/** `phone` is in E.164, or null while the number is incomplete. */
export function useCustomersWithPhone(phone: string | null) {
  return useQuery({
    ...listCustomersOptions({query: {search: phone ?? ''}}),
    enabled: phone !== null,
    select: page => page.items.filter(customer => customer.phone === phone),
  });
}

export function useCustomer(id: string) {
  return useQuery(getCustomerOptions({path: {id}}));
}

export function useCreateCustomer() {
  return useMutation({
    ...createCustomerMutation(),
    meta: {invalidates: ['customers']},
  });
}

export function useUpdateCustomer() {
  const queryClient = useQueryClient();

  return useMutation({
    ...updateCustomerMutation(),
    meta: {
      invalidates: ['contracts', 'customers', 'dispatch', 'requests', 'users'],
    },
    onSuccess(customer, {path}) {
      queryClient.setQueryData(getCustomerOptions({path}).queryKey, customer);
    },
  });
}

export function useQueueDeletion() {
  return useMutation({
    ...queueDeletionMutation(),
    meta: {invalidates: ['account-deletion', 'customers']},
  });
}

export function useCreateLinkCode() {
  return useMutation(createLinkCodeMutation());
}

export function useLinkAccount() {
  return useMutation({...linkAccountMutation(), meta: {invalidates: API_TAGS}});
}
