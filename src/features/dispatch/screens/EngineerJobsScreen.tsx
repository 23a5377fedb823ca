import {useTranslation} from 'react-i18next';
import {BackHeader, Screen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {getFirstName} from '../../../shared/utils/text.utils';
import {OPEN_STATUSES} from '../../requests';
import {JobsByDayList} from '../components/JobsByDayList';

export function EngineerJobsScreen({route}: ScreenProps<'EngineerJobs'>) {
  const {t} = useTranslation();
  const {engineerId, engineerName} = route.params;
  const title = t('dispatch.list.engineerJobs', {
    name: getFirstName(engineerName),
  });

  return (
    <Screen isScrollable={false} header={<BackHeader title={title} />}>
      <JobsByDayList filters={{engineerId, status: OPEN_STATUSES}} />
    </Screen>
  );
}
