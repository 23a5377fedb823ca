import {useTranslation} from 'react-i18next';
import {BackHeader, Screen} from '../../../shared/components';
import type {ScreenProps} from '../../../shared/navigation';
import {JobsByDayList} from '../components/JobsByDayList';

export function JobQueueScreen({route}: ScreenProps<'JobQueue'>) {
  const {t} = useTranslation();
  const {queue} = route.params;

  return (
    <Screen
      isScrollable={false}
      header={<BackHeader title={t(`dispatch.queues.${queue}`)} />}>
      <JobsByDayList filters={{queue}} />
    </Screen>
  );
}
