import {
  Card,
  ContentSkeleton,
  Divider,
  Skeleton,
} from '../../../shared/components';
import {PROGRESS_STATUSES} from '../utils/status.utils';

export function RequestSkeleton() {
  return (
    <>
      <Card>
        <Skeleton width="60%" height={24} />
        <Skeleton width="85%" />
        <Skeleton width="40%" height={24} />
        <Divider />
        {PROGRESS_STATUSES.map(status => (
          <Skeleton key={status} width="45%" height={20} />
        ))}
      </Card>
      <Skeleton width="20%" height={24} />
      <ContentSkeleton layout="rows" />
    </>
  );
}
