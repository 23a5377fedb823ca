import type {ServiceRequestSummary} from '../../../services/api';
import {useLocationSharing} from '../hooks/useLocationSharing';
import {NotSharingBanner} from './NotSharingBanner';
import {SharingStatusBanner} from './SharingStatusBanner';

interface LocationSharingBannerProps {
  serviceRequest: ServiceRequestSummary;
}

/** Tells the engineer of a job that is on the way whether its customer can follow the trip. */
export function LocationSharingBanner({
  serviceRequest: {id, status},
}: LocationSharingBannerProps) {
  const sharedJob = useLocationSharing().data?.job;

  if (status !== 'on_the_way') {
    return null;
  }
  return sharedJob?.requestId === id ? (
    <SharingStatusBanner />
  ) : (
    <NotSharingBanner requestId={id} />
  );
}
