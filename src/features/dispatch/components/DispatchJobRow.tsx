import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DispatchJob} from '../../../services/api';
import {Icon, Text, Touchable} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {formatAddressLine} from '../../jobs';
import {useServiceTitle} from '../../serviceTypes';
import {JobBadges} from './JobBadges';

interface DispatchJobRowProps {
  job: DispatchJob;
  /** For a list whose section title does not give the date. */
  hasDate?: boolean;
}

export function DispatchJobRow({job, hasDate = false}: DispatchJobRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatTime} = useFormatters();
  const title = useServiceTitle(job);
  const isUnassigned = job.status === 'pending';

  function handlePress() {
    const routeName = isUnassigned ? 'Assign' : 'RequestDetail';
    navigation.navigate(routeName, {requestId: job.id});
  }

  return (
    <Touchable onPress={handlePress} style={styles.row}>
      <View style={styles.time}>
        {hasDate && (
          <Text variant="label">{formatDate(job.date, 'dayMonth')}</Text>
        )}
        <Text variant={hasDate ? 'caption' : 'label'}>
          {formatTime(job.startTime)}
        </Text>
      </View>
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {isUnassigned ? (
            <Text variant="label" color="primary">
              {t('dispatch.job.assign')}
            </Text>
          ) : (
            <Icon name="chevron-forward" size={18} />
          )}
        </View>
        <Text variant="caption" numberOfLines={2}>
          {joinDetails(
            job.customerName || t('common.deletedAccount'),
            formatAddressLine(job.property.addressText),
          )}
        </Text>
        <JobBadges job={job} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target extends over the card's vertical padding.
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
  // Fits "11:30 am", so that the titles of a list align.
  time: {minWidth: 58, paddingTop: 1},
  details: {flex: 1},
  titleLine: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  title: {flex: 1},
});
