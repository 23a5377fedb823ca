import type {ServiceRequestSummary} from '../../../services/api';
import {useSharedRequestId} from '../hooks/useLocationSharing';
import {NotSharingBanner} from './NotSharingBanner';
import {SharingStatusBanner} from './SharingStatusBanner';

interface LocationSharingBannerProps {
  serviceRequest: ServiceRequestSummary;
}

/** Tells the engineer of a job that is on the way whether its customer can follow the trip. */
export function LocationSharingBanner({
  serviceRequest: {id, status},
}: LocationSharingBannerProps) {
  const sharedRequestId = useSharedRequestId();

  if (status !== 'on_the_way') {
    return null;
  }
  return sharedRequestId === id ? (
    <SharingStatusBanner />
  ) : (
    <NotSharingBanner requestId={id} />
  );
}
