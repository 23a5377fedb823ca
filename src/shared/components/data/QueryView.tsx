import type {ReactNode} from 'react';
import {ContentSkeleton} from '../ui/ContentSkeleton';
import {ErrorState} from './ErrorState';
import {getVisibleData, type QueryState} from './queryState.utils';

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** For one section of a screen, or a sheet. */
  isCompact?: boolean;
}

export function QueryView<Data>({
  query,
  children,
  skeleton,
  isCompact,
}: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(query);

  if (data !== undefined) {
    return children(data);
  }
  if (query.error || query.isPaused) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  return (
    skeleton ?? (
      <ContentSkeleton layout={isCompact ? 'rows' : 'detail'} count={2} />
    )
  );
}
