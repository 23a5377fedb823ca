import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  Notice,
  QueryScreen,
  Screen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequest} from '../../payments';
import {AssignForm} from '../components/AssignForm';
import {JobSummaryCard} from '../components/JobSummaryCard';

export function AssignScreen({route}: ScreenProps<'Assign'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);
  const header = (
    <BackHeader
      title={t(
        query.data?.canReassign
          ? 'dispatch.assign.reassignTitle'
          : 'dispatch.assign.title',
      )}
      caption={query.data?.reference}
    />
  );

  return (
    <QueryScreen query={query} header={header}>
      {job =>
        job.canReassign || job.allowedTransitions.includes('assigned') ? (
          <AssignForm job={job} header={header} />
        ) : (
          <Screen header={header}>
            <JobSummaryCard job={job} />
            <Notice
              title={t(`common.status.${job.status}`)}
              message={t('dispatch.assign.notAssignable')}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
