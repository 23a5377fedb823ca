import type {UseQueryResult} from '@tanstack/react-query';
import {Card, ContentSkeleton, ErrorState} from '../../../shared/components';

interface MapPendingCardProps {
  query: UseQueryResult;
}

/** Displays the state of a `query` that has no data yet. */
export function MapPendingCard({query}: MapPendingCardProps) {
  if (query.isLoading) {
    return <ContentSkeleton layout="cards" count={1} />;
  }
  return (
    <Card>
      <ErrorState isCompact error={query.error} onRetry={query.refetch} />
    </Card>
  );
}
