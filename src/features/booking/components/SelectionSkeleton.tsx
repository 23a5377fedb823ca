import {ContentSkeleton, Grid, Skeleton} from '../../../shared/components';

export function SelectionSkeleton() {
  return (
    <>
      <Skeleton width="60%" height={26} />
      <Skeleton width="75%" height={36} />
      <ContentSkeleton layout="rows" count={2} />
      <Skeleton width="20%" height={24} />
      <Grid columnCount={2}>
        {[1, 2, 3, 4].map(key => (
          <Skeleton key={key} height={130} />
        ))}
      </Grid>
    </>
  );
}
