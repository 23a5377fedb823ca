import type {ServiceRequestDetail} from '../../services/api';

export interface ServiceRequestProps {
  serviceRequest: ServiceRequestDetail;
}
