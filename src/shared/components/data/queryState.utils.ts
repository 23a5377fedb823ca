import {getErrorStatus} from '../../../services/api';

/** The fields of a React Query result that the data-state components read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Cached data outlives a failed refetch, unless the record is now forbidden or deleted. */
export function getVisibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  const status = getErrorStatus(query.error);
  return status === 403 || status === 404 ? undefined : query.data;
}
