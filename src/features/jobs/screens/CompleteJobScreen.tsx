import {useTranslation} from 'react-i18next';
import {BackHeader, QueryScreen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {useServiceRequest} from '../../payments';
import {CompletionForm} from '../components/CompletionForm';
import {CompletionSummary} from '../components/CompletionSummary';

export function CompleteJobScreen({route}: ScreenProps<'CompleteJob'>) {
  const {t} = useTranslation();
  const query = useServiceRequest(route.params.requestId);

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('jobs.completion.title')} />}>
      {job =>
        job.status === 'completed' ? (
          <CompletionSummary job={job} />
        ) : (
          <CompletionForm job={job} />
        )
      }
    </QueryScreen>
  );
}
