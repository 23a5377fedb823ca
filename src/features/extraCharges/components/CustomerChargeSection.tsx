import {useTranslation} from 'react-i18next';
import type {
  ExtraChargeRead,
  ServiceRequestDetail,
} from '../../../services/api';
import {Note, SectionHeader, Text} from '../../../shared/components';
import {useFormatters} from '../../../shared/hooks/useFormatters';
import {
  isChargeDue,
  PaymentAttemptNotice,
  PriceBreakdown,
} from '../../payments';
import {getChargeTitleKey} from '../utils/extraCharges.utils';
import {ChargeNoteCard} from './ChargeNoteCard';

interface CustomerChargeSectionProps {
  serviceRequest: ServiceRequestDetail;
  extraCharge: ExtraChargeRead;
}

/** Displays one charge at a time, so that the footer's buttons are unambiguous. */
export function CustomerChargeSection({
  serviceRequest,
  extraCharge,
}: CustomerChargeSectionProps) {
  const {t} = useTranslation();
  const {formatMoney} = useFormatters();
  const otherChargeCount =
    serviceRequest.extraCharges.filter(isChargeDue).length - 1;

  return (
    <>
      {extraCharge.status === 'proposed' && (
        <Text role="heading" variant="title">
          {t('extraCharges.approvalNeeded', {name: extraCharge.proposedByName})}
        </Text>
      )}
      {extraCharge.note ? <ChargeNoteCard extraCharge={extraCharge} /> : null}
      <SectionHeader title={t(getChargeTitleKey(extraCharge))} />
      <PaymentAttemptNotice
        serviceRequest={serviceRequest}
        extraCharge={extraCharge}
      />
      <PriceBreakdown
        lines={extraCharge.lines}
        total={extraCharge.total}
        totalLabel={t('extraCharges.toPay')}
      />
      {serviceRequest.total > 0 && (
        <Note
          icon="checkmark-circle-outline"
          text={t('extraCharges.visitPaid', {
            amount: formatMoney(serviceRequest.total),
          })}
        />
      )}
      {otherChargeCount > 0 && (
        <Note
          icon="layers-outline"
          text={t('extraCharges.otherCharges', {count: otherChargeCount})}
        />
      )}
    </>
  );
}
