import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CancellationReason, RequestStatus} from '../../../services/api';
import {Badge, Text} from '../../../shared/components';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {getFirstName} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {PaymentCountdown} from '../../payments';
import {useIsOffice} from '../hooks/useIsOffice';
import {useRefundText} from '../hooks/useRefundText';
import type {ServiceRequestProps} from '../requests.types';
import {isOverdue} from '../utils/status.utils';

interface StatusHeadingProps extends ServiceRequestProps {
  stage:
    | Exclude<RequestStatus, 'on_the_way' | 'completed' | 'cancelled'>
    | `cancelled.${CancellationReason}`;
}

export function StatusHeading({serviceRequest, stage}: StatusHeadingProps) {
  const {t} = useTranslation();
  const {formatSlot} = useFormatters();
  const {currentDate} = useFirmConfig();
  const audience = useIsOffice() ? 'officeHeading' : 'customerHeading';
  const {engineerName, paymentExpiresAt, refund} = serviceRequest;
  const refundText = useRefundText(refund);
  const textKey = isOverdue(serviceRequest, currentDate) ? 'overdue' : stage;
  const name = getFirstName(engineerName ?? '');

  function renderBadge() {
    if (stage === 'pending_payment') {
      return (
        paymentExpiresAt && <PaymentCountdown expiresAt={paymentExpiresAt} />
      );
    }
    if (stage === 'pending' || stage === 'assigned') {
      return (
        <Badge
          tone={textKey === 'overdue' ? 'danger' : 'info'}
          icon="calendar-outline"
          label={formatSlot(serviceRequest)}
        />
      );
    }
    return (
      refundText && (
        <Badge
          tone={refund?.refundedAt ? 'success' : 'warning'}
          icon="refresh-outline"
          label={refundText}
        />
      )
    );
  }

  const badge = renderBadge();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {t(`requests.${audience}.${textKey}.title`, {name})}
      </Text>
      <Text variant="caption">
        {t(`requests.${audience}.${textKey}.message`)}
      </Text>
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  badge: {alignItems: 'flex-start', marginTop: spacing.sm},
});
