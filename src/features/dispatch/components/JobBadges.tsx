import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DispatchJob} from '../../../services/api';
import {Badge, StatusBadge} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {getFirstName} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';

interface JobBadgesProps {
  job: DispatchJob;
}

export function JobBadges({job}: JobBadgesProps) {
  const {t} = useTranslation();
  const {currentDate} = useFirmConfig();
  // A late job of an earlier day is already listed as overdue.
  const isLateToday = job.isLate && job.date === currentDate;
  const isUnassigned = job.status === 'pending';
  // The engineer's badge already implies `assigned`.
  const hasStatusBadge = !isUnassigned && job.status !== 'assigned';
  const name = getFirstName(job.engineerName ?? '');

  if (isUnassigned && !isLateToday) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {isLateToday && <Badge tone="danger" label={t('dispatch.job.late')} />}
      {job.isEngineerOff ? (
        <Badge
          tone="warning"
          icon="alert-circle"
          label={t('dispatch.job.engineerOff', {name})}
        />
      ) : (
        <>
          {hasStatusBadge && (
            <StatusBadge status={job.status} outcome={job.outcome} />
          )}
          {name !== '' && <Badge icon="person" label={name} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingTop: 6,
  },
});
