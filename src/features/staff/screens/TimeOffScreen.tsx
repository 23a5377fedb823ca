import {useTranslation} from 'react-i18next';
import {
  ContentSkeleton,
  EmptyState,
  QueryView,
  Screen,
  SubmitButton,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import type {ScreenProps} from '../../../shared/navigation';
import {AbsenceSection} from '../components/AbsenceSection';
import {TimeOffHeader} from '../components/TimeOffHeader';
import {useTimeOff} from '../hooks/useTimeOff';
import {summarizeTimeOff, type TimeOffSummary} from '../utils/absence.utils';

export function TimeOffScreen({navigation}: ScreenProps<'TimeOff'>) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  const query = useTimeOff();
  const summary = query.data && summarizeTimeOff(query.data, currentDate);

  function renderAbsences({current, upcoming}: TimeOffSummary) {
    if (current.length === 0 && upcoming.length === 0) {
      return (
        <EmptyState
          illustration="calendar"
          title={t('staff.timeOff.emptyTitle')}
          message={t('staff.timeOff.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AbsenceSection title={t('staff.timeOff.current')} absences={current} />
        <AbsenceSection
          title={t('staff.timeOff.upcoming')}
          absences={upcoming}
        />
      </>
    );
  }

  return (
    <Screen
      header={<TimeOffHeader summary={summary} />}
      onRefresh={query.refetch}
      footer={
        <SubmitButton
          icon="add"
          label={t('staff.timeOff.add')}
          onPress={() => navigation.navigate('AddTimeOff')}
        />
      }>
      <QueryView query={query} skeleton={<ContentSkeleton layout="cards" />}>
        {() => summary && renderAbsences(summary)}
      </QueryView>
    </Screen>
  );
}
