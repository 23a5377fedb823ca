import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {ServiceRequestSummary} from '../../../services/api';
import {
  Card,
  Note,
  Row,
  SegmentedProgress,
  ServiceTile,
  Text,
} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {useStackNavigation} from '../../../shared/navigation';
import {getFirstName, joinDetails} from '../../../shared/utils/text.utils';
import {useServiceName} from '../../serviceTypes';
import {OPEN_STATUSES, PROGRESS_STATUSES} from '../utils/status.utils';
import {RequestStatusBadge} from './RequestStatusBadge';

interface RequestCardProps {
  serviceRequest: ServiceRequestSummary;
}

export function RequestCard({serviceRequest}: RequestCardProps) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const getServiceName = useServiceName();
  const {id, status, service, property, unitIds} = serviceRequest;

  return (
    <Card onPress={() => navigation.navigate('RequestDetail', {requestId: id})}>
      <Row
        leading={<ServiceTile drawing={service.illustration} />}
        title={getServiceName(service)}
        subtitle={joinDetails(
          property.label,
          t('common.unitCount', {count: unitIds.length}),
        )}
        numberOfLines={2}
        trailing={<RequestStatusBadge serviceRequest={serviceRequest} />}
      />
      {OPEN_STATUSES.includes(status) && (
        <SegmentedProgress
          current={PROGRESS_STATUSES.indexOf(status) + 1}
          total={PROGRESS_STATUSES.length}
        />
      )}
      <RequestCardFootnote serviceRequest={serviceRequest} />
    </Card>
  );
}

function RequestCardFootnote({serviceRequest}: RequestCardProps) {
  const {t} = useTranslation();
  const {formatDate, formatDay, formatSlot} = useFormatters();
  const {status, date, refund, cancellationReason} = serviceRequest;
  const trailing = <PriceOrNextAction serviceRequest={serviceRequest} />;

  if (refund) {
    const text = refund.refundedAt
      ? t('requests.card.refunded', {date: formatDate(refund.refundedAt)})
      : t('requests.card.refundPending');
    return <Note icon="refresh-outline" text={text} trailing={trailing} />;
  }
  if (cancellationReason === 'payment_timeout') {
    const text = t('requests.timeline.expired');
    return <Note icon="hourglass-outline" text={text} trailing={trailing} />;
  }
  const text = OPEN_STATUSES.includes(status)
    ? formatSlot(serviceRequest)
    : formatDay(date);
  return <Note icon="time-outline" text={text} trailing={trailing} />;
}

function PriceOrNextAction({serviceRequest}: RequestCardProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const {status, engineerName, total, needsApproval} = serviceRequest;

  if (status === 'pending_payment') {
    return (
      <Text variant="label" color="primary">
        {t('payments.pay', {amount: formatMoney(total)})}
      </Text>
    );
  }
  if (needsApproval) {
    return (
      <Text variant="label" color="primary">
        {t('requests.card.reviewCharge')}
      </Text>
    );
  }
  if (status === 'on_the_way' && engineerName) {
    return (
      <Text
        variant="label"
        color="primary"
        numberOfLines={1}
        style={styles.trackingLabel}>
        {t('requests.card.track', {name: getFirstName(engineerName)})}
      </Text>
    );
  }
  return total > 0 && <Text variant="bodyStrong">{formatMoney(total)}</Text>;
}

const styles = StyleSheet.create({trackingLabel: {maxWidth: '45%'}});
