export {PaymentCountdown} from './components/PaymentCountdown';
export {PaymentAttemptNotice} from './components/PaymentAttemptNotice';
export {PaymentSection} from './components/PaymentSection';
export {PriceBreakdown} from './components/PriceBreakdown';
export {RecordPaymentButton} from './components/RecordPaymentButton';
export {SharePaymentLinkButton} from './components/SharePaymentLinkButton';
export {VisitSummaryCard} from './components/VisitSummaryCard';
export {
  useCreateRequest,
  useIsCreatingRequest,
  useServiceRequest,
} from './hooks/useServiceRequest';
export {paymentsRoutes, type PaymentsParamList} from './routes';
export {
  calculateAmountDue,
  calculatePaidAmount,
  isChargeDue,
} from './utils/amounts.utils';
