import type {ServiceRequestDetail} from '../../services/api';

export interface JobProps {
  job: ServiceRequestDetail;
}
