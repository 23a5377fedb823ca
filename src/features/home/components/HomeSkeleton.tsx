import {ContentSkeleton, Grid, Skeleton} from '../../../shared/components';

export function HomeSkeleton() {
  return (
    <>
      <Skeleton width="40%" height={24} />
      <ContentSkeleton layout="cards" count={1} />
      <Skeleton width="35%" height={24} />
      <Grid columnCount={3}>
        {[1, 2, 3].map(key => (
          <Skeleton key={key} height={132} />
        ))}
      </Grid>
      <Skeleton width="25%" height={24} />
      <ContentSkeleton layout="rows" count={1} />
    </>
  );
}
