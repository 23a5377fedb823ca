import {useTranslation} from 'react-i18next';
import type {ServiceRequestDetail} from '../../../services/api';
import {SectionHeader} from '../../../shared/components';
import {useServiceName} from '../../serviceTypes';
import {calculatePaidAmount, sumAmounts} from '../utils/amounts.utils';
import {PaymentHistoryCard} from './PaymentHistoryCard';
import {PriceBreakdown} from './PriceBreakdown';

interface PaymentSectionProps {
  serviceRequest: ServiceRequestDetail;
}

/** The request's fees with its paid extra charges, then its payments and refunds. */
export function PaymentSection({serviceRequest}: PaymentSectionProps) {
  const {priceLines, extraCharges, service} = serviceRequest;
  const {t} = useTranslation();
  const getServiceName = useServiceName();
  const paidCharges = extraCharges.filter(charge => charge.isPaid);
  const lines = [...priceLines, ...paidCharges.flatMap(charge => charge.lines)];
  const isPaid = calculatePaidAmount(serviceRequest) > 0;

  return (
    <>
      {lines.length > 0 && (
        <>
          <SectionHeader
            title={t(isPaid ? 'payments.paid' : 'payments.price')}
          />
          <PriceBreakdown
            lines={lines}
            total={sumAmounts(lines)}
            serviceName={getServiceName(service)}
          />
        </>
      )}
      <PaymentHistoryCard serviceRequest={serviceRequest} />
    </>
  );
}
