import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CancellationReason, RequestStatus} from '../../../services/api';
import {Badge, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {getFirstName} from '../../../shared/utils/text.utils';
import {spacing} from '../../../theme';
import {PaymentCountdown} from '../../payments';
import {useIsOffice} from '../hooks/useIsOffice';
import type {ServiceRequestProps} from '../requests.types';

interface StatusHeadingProps extends ServiceRequestProps {
  stage:
    | Exclude<RequestStatus, 'on_the_way' | 'completed' | 'cancelled'>
    | `cancelled.${CancellationReason}`;
}

export function StatusHeading({serviceRequest, stage}: StatusHeadingProps) {
  const {t} = useTranslation();
  const {formatSlot} = useFormatters();
  const audience = useIsOffice() ? 'officeHeading' : 'customerHeading';
  const {engineerName, paymentExpiresAt} = serviceRequest;
  const name = getFirstName(engineerName ?? '');

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {t(`requests.${audience}.${stage}.title`, {name})}
      </Text>
      <Text variant="caption">
        {t(`requests.${audience}.${stage}.message`)}
      </Text>
      {stage === 'pending_payment' && paymentExpiresAt && (
        <View style={styles.badge}>
          <PaymentCountdown expiresAt={paymentExpiresAt} />
        </View>
      )}
      {(stage === 'pending' || stage === 'assigned') && (
        <View style={styles.badge}>
          <Badge
            tone="info"
            icon="calendar-outline"
            label={formatSlot(serviceRequest)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: 2},
  badge: {alignItems: 'flex-start', marginTop: spacing.sm},
});
