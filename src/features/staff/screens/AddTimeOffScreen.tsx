import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  ContentSkeleton,
  EmptyState,
  QueryScreen,
  Screen,
} from '../../../shared/components';
import {TimeOffForm} from '../components/TimeOffForm';
import {useEngineers} from '../hooks/useUsers';

export function AddTimeOffScreen() {
  const {t} = useTranslation();
  const query = useEngineers();
  const header = <BackHeader title={t('staff.timeOff.add')} />;

  return (
    <QueryScreen
      query={query}
      header={header}
      skeleton={<ContentSkeleton layout="form" count={3} />}>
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
