import {useState} from 'react';
import type {Coordinates} from '../../../services/platform';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import type {MapFilter, MapJob} from '../utils/staffMap.utils';

interface CameraFit {
  filter: MapFilter;
  coordinates: Coordinates[];
}

/** Returns the coordinates to fit, chosen once per filter, so that a live update never undoes a pan. */
export function useStaffMapCamera(
  jobs: MapJob[],
  filter: MapFilter,
): Coordinates[] {
  const {mapCenter} = useFirmConfig();
  const [fit, setFit] = useState<CameraFit>();

  if (jobs.length > 0 && fit?.filter !== filter) {
    const coordinates = jobs.flatMap(job => [
      job.coordinates,
      job.engineerLocation ?? job.coordinates,
    ]);
    setFit({filter, coordinates});
  }
  return fit?.coordinates ?? [mapCenter];
}
