import {useTranslation} from 'react-i18next';
import {BackHeader, HeaderCounters} from '../../../shared/components';
import type {TimeOffSummary} from '../utils/absence.utils';

interface TimeOffHeaderProps {
  summary: TimeOffSummary | undefined;
}

export function TimeOffHeader({summary}: TimeOffHeaderProps) {
  const {t} = useTranslation();

  return (
    <BackHeader variant="brand" title={t('staff.timeOff.title')}>
      <HeaderCounters
        counters={[
          {label: t('staff.timeOff.current'), value: summary?.current.length},
          {label: t('staff.timeOff.upcoming'), value: summary?.upcoming.length},
          {label: t('staff.timeOff.toReassign'), value: summary?.openJobCount},
        ]}
      />
    </BackHeader>
  );
}
