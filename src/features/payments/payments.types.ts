import type {ExtraChargeRead, ServiceRequestDetail} from '../../services/api';

/** One extra charge, or the request's total when `extraCharge` is omitted. */
export interface AmountDue {
  serviceRequest: ServiceRequestDetail;
  extraCharge?: ExtraChargeRead;
}

export type AttemptStatus = 'authenticating' | 'processing' | 'failed';
