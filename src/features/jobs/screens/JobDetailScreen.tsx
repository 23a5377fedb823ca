import {useTranslation} from 'react-i18next';
import {
  BackHeader,
  QueryScreen,
  Screen,
  StatusBadge,
} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequest} from '../../payments';
import {LocationSharingBanner} from '../../tracking';
import {JobActionButtons} from '../components/JobActionButtons';
import {JobSections} from '../components/JobSections';

export function JobDetailScreen({route}: ScreenProps<'RequestDetail'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('jobs.detail.title')} />}>
      {job => (
        <Screen
          key={job.id}
          header={
            <BackHeader
              title={job.reference}
              accessory={
                <StatusBadge status={job.status} outcome={job.outcome} />
              }
            />
          }
          banner={<LocationSharingBanner serviceRequest={job} />}
          footer={
            job.allowedTransitions.length > 0 && <JobActionButtons job={job} />
          }
          onRefresh={query.refetch}>
          <JobSections job={job} />
        </Screen>
      )}
    </QueryScreen>
  );
}
