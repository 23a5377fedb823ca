import {
  ContentSkeleton,
  GridSkeleton,
  Skeleton,
} from '../../../shared/components';

export function SelectionSkeleton() {
  return (
    <>
      <Skeleton width="60%" height={26} />
      <Skeleton width="75%" height={36} />
      <ContentSkeleton layout="rows" count={2} />
      <Skeleton width="20%" height={24} />
      <GridSkeleton cardHeight={130} />
    </>
  );
}
