import {StyleSheet, View} from 'react-native';
import {
  Row,
  ServiceTile,
  StatusBadge,
  Text,
  Touchable,
  WrappingRow,
} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {useServiceTitle} from '../../serviceTypes';
import type {JobProps} from '../jobs.types';
import {formatAddressLine} from '../utils/address.utils';
import {JobActionButtons} from './JobActionButtons';

interface NextJobRowProps extends JobProps {
  onPress: () => void;
}

export function NextJobRow({job, onPress}: NextJobRowProps) {
  const {formatDay, formatTimeRange} = useFormatters();
  const title = useServiceTitle(job);
  const isToday = job.date === useFirmConfig().currentDate;

  return (
    <View style={styles.container}>
      <Touchable onPress={onPress} style={styles.summary}>
        <WrappingRow trailing={<StatusBadge status={job.status} />}>
          {!isToday && <Text variant="caption">{formatDay(job.date)}</Text>}
          <Text variant="title">
            {formatTimeRange(job.startTime, job.endTime)}
          </Text>
        </WrappingRow>
        <Row
          leading={<ServiceTile drawing={job.service.illustration} />}
          title={title}
          subtitle={formatAddressLine(job.property.addressText)}
          numberOfLines={2}
          hasChevron
        />
      </Touchable>
      {/* FlashList recycles rows; the key keeps one job's error from showing on the next. */}
      <JobActionButtons key={job.id} job={job} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.md, paddingVertical: 2},
  summary: {gap: spacing.md},
});
