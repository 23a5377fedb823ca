import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  QueryScreen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import {ClosedDatesView} from '../components/ClosedDatesView';
import {useClosedDates} from '../hooks/useSlots';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton />
    <Skeleton width="60%" />
    <Skeleton height={352} />
    <Skeleton height={70} />
  </SkeletonGroup>
);

export function ClosedDatesScreen() {
  const {t} = useTranslation();
  const query = useClosedDates();
  const header = <BackHeader title={t('slots.closedDates.title')} />;

  return (
    <QueryScreen query={query} header={header} skeleton={SKELETON}>
      {closedDates => (
        <ClosedDatesView
          header={header}
          closedDates={closedDates}
          onRefresh={query.refetch}
        />
      )}
    </QueryScreen>
  );
}
