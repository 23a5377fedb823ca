import {Grid, Skeleton} from '../../../shared/components';

interface SlotGridSkeletonProps {
  cardHeight: number;
}

export function SlotGridSkeleton({cardHeight}: SlotGridSkeletonProps) {
  return (
    <Grid columnCount={2}>
      {[1, 2, 3, 4].map(key => (
        <Skeleton key={key} height={cardHeight} />
      ))}
    </Grid>
  );
}
