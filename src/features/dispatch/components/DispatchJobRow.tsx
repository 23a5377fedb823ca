import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DispatchJob} from '../../../services/api';
import {Icon, Text, Touchable} from '../../../shared/components';
import {
  useFontScale,
  useHasLargeText,
} from '../../../shared/hooks/useFontScale';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {spacing} from '../../../theme';
import {formatAddressLine} from '../../jobs';
import {useServiceTitle} from '../../serviceTypes';
import {JobBadges} from './JobBadges';

// Fits "11:30 am", so that the titles of a list align.
const TIME_COLUMN_WIDTH = 58;

interface DispatchJobRowProps {
  job: DispatchJob;
  /** For a list whose section title does not give the date. */
  hasDate?: boolean;
}

export function DispatchJobRow({job, hasDate}: DispatchJobRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const title = useServiceTitle(job);
  const isEngineerNeeded = job.status === 'pending' || job.isEngineerOff;
  const routeName = isEngineerNeeded ? 'Assign' : 'RequestDetail';
  const indicator = isEngineerNeeded ? (
    <Text variant="label" color="primary">
      {t(job.isEngineerOff ? 'dispatch.job.reassign' : 'dispatch.job.assign')}
    </Text>
  ) : (
    <Icon name="chevron-forward" size={18} />
  );

  return (
    <Touchable
      onPress={() => navigation.navigate(routeName, {requestId: job.id})}
      style={[styles.touchTarget, !hasLargeText && styles.columns]}>
      <StartTime job={job} hasDate={hasDate} />
      <View style={!hasLargeText && styles.remainingWidth}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.customerLine}>
          <Text
            variant="caption"
            color="text"
            numberOfLines={1}
            style={styles.remainingWidth}>
            {job.customerName || t('common.deletedAccount')}
          </Text>
          {indicator}
        </View>
        <Text variant="caption" numberOfLines={1}>
          {formatAddressLine(job.property.addressText)}
        </Text>
        <JobBadges job={job} />
      </View>
    </Touchable>
  );
}

function StartTime({job, hasDate}: DispatchJobRowProps) {
  const {formatDate, formatTime} = useFormatters();
  const hasLargeText = useHasLargeText();
  const minWidth = TIME_COLUMN_WIDTH * useFontScale();

  return (
    <View style={[styles.time, hasLargeText ? styles.timeLine : {minWidth}]}>
      {hasDate && (
        <Text variant="label" style={styles.date}>
          {formatDate(job.date, 'dayMonth')}
        </Text>
      )}
      <Text variant={hasDate ? 'caption' : 'label'}>
        {formatTime(job.startTime)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Extends over the card's vertical padding.
  touchTarget: {
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  columns: {flexDirection: 'row'},
  time: {paddingTop: 1},
  timeLine: {flexDirection: 'row', alignItems: 'baseline'},
  date: {marginRight: spacing.sm},
  customerLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  remainingWidth: {flex: 1},
});
