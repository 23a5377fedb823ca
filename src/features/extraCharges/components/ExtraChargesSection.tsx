import type {ServiceRequestDetail} from '../../../services/api';
import {useCurrentUser} from '../../auth';
import {findDueCharge} from '../utils/extraCharges.utils';
import {CustomerChargeSection} from './CustomerChargeSection';
import {StaffChargesSection} from './StaffChargesSection';

interface ExtraChargesSectionProps {
  serviceRequest: ServiceRequestDetail;
}

export function ExtraChargesSection({
  serviceRequest,
}: ExtraChargesSectionProps) {
  const {role} = useCurrentUser();
  const dueCharge = findDueCharge(serviceRequest);

  if (role !== 'customer') {
    return <StaffChargesSection serviceRequest={serviceRequest} />;
  }
  return dueCharge ? (
    <CustomerChargeSection
      serviceRequest={serviceRequest}
      extraCharge={dueCharge}
    />
  ) : null;
}
