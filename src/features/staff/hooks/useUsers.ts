import {useMutation} from '@tanstack/react-query';
import {
  changeRoleMutation,
  listEngineers,
  listEngineersQueryKey,
  listUsersInfiniteOptions,
  type Role,
} from '../../../services/api';
import {useAllPagesQuery} from '../../../shared/hooks/useAllPagesQuery';
import {usePaginatedQuery} from '../../../shared/hooks/usePaginatedQuery';
import {DISPATCH_ROLES} from '../../../shared/navigation';

const STAFF_ROLES: Role[] = ['engineer', ...DISPATCH_ROLES];

/** Lists the staff or, with a `search`, every matching account. */
export function useUsers(search: string) {
  const query = search ? {search} : {role: STAFF_ROLES};
  return usePaginatedQuery(listUsersInfiniteOptions({query}));
}

export function useEngineers() {
  return useAllPagesQuery({
    queryKey: listEngineersQueryKey(),
    fetchPage: cursor => listEngineers({query: {cursor}}),
  });
}

export function useChangeRole() {
  return useMutation({
    ...changeRoleMutation(),
    meta: {invalidates: ['users', 'me', 'customers', 'dispatch']},
  });
}
