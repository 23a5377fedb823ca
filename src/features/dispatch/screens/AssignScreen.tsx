import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {
  BackHeader,
  EmptyState,
  QueryScreen,
  Screen,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequest} from '../../payments';
import {AssignForm} from '../components/AssignForm';
import {JobSummaryCard} from '../components/JobSummaryCard';
import {useAssignEngineer} from '../hooks/useAssignEngineer';

interface AssignViewProps {
  job: ServiceRequestDetail;
  header: ReactNode;
}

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
      {job => <AssignView job={job} header={header} />}
    </QueryScreen>
  );
}

function AssignView({job, header}: AssignViewProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const assignment = useAssignEngineer(job);

  if (job.canReassign || job.allowedTransitions.includes('assigned')) {
    return <AssignForm job={job} header={header} assignment={assignment} />;
  }
  return (
    <Screen header={header}>
      <JobSummaryCard job={job} />
      <EmptyState
        isCompact
        illustration="jobs"
        title={t(`common.status.${job.status}`)}
        message={t('dispatch.assign.notAssignable')}
        action={{label: t('common.done'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
