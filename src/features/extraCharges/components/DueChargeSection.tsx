import {useTranslation} from 'react-i18next';
import type {
  ExtraChargeRead,
  ServiceRequestDetail,
} from '../../../services/api';
import {ButtonRow, Note, SectionHeader} from '../../../shared/components';
import {useCurrentUser} from '../../auth';
import {
  PaymentAttemptNotice,
  PriceBreakdown,
  RecordPaymentButton,
  SharePaymentLinkButton,
} from '../../payments';
import {getChargeTitleKey} from '../utils/extraCharges.utils';
import {ChargeStatusBadge} from './ChargeStatusBadge';
import {WithdrawChargeButton} from './WithdrawChargeButton';

interface DueChargeSectionProps {
  serviceRequest: ServiceRequestDetail;
  extraCharge: ExtraChargeRead;
}

/** An unpaid charge, with the ways in which staff collect or withdraw it. */
export function DueChargeSection(amountDue: DueChargeSectionProps) {
  const {extraCharge} = amountDue;
  const {t} = useTranslation();
  const user = useCurrentUser();
  const canWithdraw =
    user.role !== 'engineer' || user.id === extraCharge.proposedById;

  return (
    <>
      <SectionHeader
        title={t(getChargeTitleKey(extraCharge))}
        badge={<ChargeStatusBadge extraCharge={extraCharge} />}
      />
      <PaymentAttemptNotice {...amountDue} />
      <PriceBreakdown
        lines={extraCharge.lines}
        total={extraCharge.total}
        totalLabel={t('extraCharges.toCollect')}
      />
      {extraCharge.note ? (
        <Note icon="chatbubble-outline" text={extraCharge.note} />
      ) : null}
      <SharePaymentLinkButton {...amountDue} />
      <ButtonRow>
        <RecordPaymentButton {...amountDue} />
        {canWithdraw && <WithdrawChargeButton extraCharge={extraCharge} />}
      </ButtonRow>
    </>
  );
}
