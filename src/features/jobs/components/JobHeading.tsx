import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {joinDetails} from '../../../shared/utils/text.utils';
import {calculateAmountDue, calculatePaidAmount} from '../../payments';
import {useServiceName} from '../../serviceTypes';
import type {JobProps} from '../jobs.types';

export function JobHeading({job}: JobProps) {
  const {t} = useTranslation();
  const {formatMoney, formatSlot} = useFormatters();
  const getServiceName = useServiceName();
  const amountDue = calculateAmountDue(job);

  function describePayment(): string {
    if (amountDue > 0) {
      return t('jobs.payment.toCollect', {amount: formatMoney(amountDue)});
    }
    return t(
      calculatePaidAmount(job) > 0
        ? 'jobs.payment.paid'
        : 'jobs.payment.nothingDue',
    );
  }

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {getServiceName(job.service)}
      </Text>
      <Text variant="caption" color={amountDue > 0 ? 'warning' : undefined}>
        {joinDetails(formatSlot(job), describePayment())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({heading: {gap: 2}});
