import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  EmptyState,
  QueryScreen,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/components';
import {TimeOffForm} from '../components/TimeOffForm';
import {useEngineers} from '../hooks/useUsers';

const SKELETON = (
  <SkeletonGroup>
    <Skeleton width="30%" height={14} />
    <Skeleton height={52} />
    <Skeleton height={64} />
    <Skeleton height={352} />
  </SkeletonGroup>
);

export function AddTimeOffScreen() {
  const {t} = useTranslation();
  const query = useEngineers();
  const header = <BackHeader title={t('staff.timeOff.add')} />;

  return (
    <QueryScreen query={query} header={header} skeleton={SKELETON}>
      {engineers =>
        engineers.length > 0 ? (
          <TimeOffForm engineers={engineers} header={header} />
        ) : (
          <Screen header={header}>
            <EmptyState
              illustration="people"
              title={t('staff.timeOff.noEngineersTitle')}
              message={t('staff.timeOff.noEngineersMessage')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
