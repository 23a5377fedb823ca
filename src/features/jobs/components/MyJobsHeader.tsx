import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {JobCounts} from '../../../services/api';
import {
  HeaderCounters,
  IconButton,
  TitleHeader,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {NotificationBell} from '../../notifications';

interface MyJobsHeaderProps {
  counts: JobCounts | undefined;
}

export function MyJobsHeader({counts}: MyJobsHeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {currentDate} = useFirmConfig();
  const {formatDate} = useFormatters();
  const openDoneJobs = () => navigation.navigate('DoneJobs');

  return (
    <TitleHeader
      variant="brand"
      overline={formatDate(currentDate, 'weekdayDayMonthLong')}
      title={t('jobs.title')}
      accessory={
        <>
          <IconButton
            variant="header"
            icon="archive-outline"
            label={t('jobs.done.title')}
            onPress={openDoneJobs}
          />
          <NotificationBell />
        </>
      }>
      <HeaderCounters
        counters={[
          {label: t('common.today'), value: counts?.dueCount},
          {
            label: t('jobs.counters.done'),
            value: counts?.completedTodayCount,
            onPress: openDoneJobs,
          },
          {label: t('jobs.counters.upcoming'), value: counts?.upcomingCount},
        ]}
      />
    </TitleHeader>
  );
}
