import {Grid} from './Grid';
import {Skeleton} from './Skeleton';

interface GridSkeletonProps {
  cardHeight: number;
}

export function GridSkeleton({cardHeight}: GridSkeletonProps) {
  return (
    <Grid columnCount={2}>
      {[1, 2, 3, 4].map(key => (
        <Skeleton key={key} height={cardHeight} />
      ))}
    </Grid>
  );
}
