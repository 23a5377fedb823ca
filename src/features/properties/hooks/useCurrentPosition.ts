import {useState} from 'react';
import {
  usePlatformServices,
  type Coordinates,
  type LocationFailure,
} from '../../../services/platform';

interface CurrentPosition {
  status: 'idle' | 'locating' | 'located' | LocationFailure;
  requestPosition: () => Promise<void>;
}

export function useCurrentPosition(
  onLocated: (coordinates: Coordinates) => void,
): CurrentPosition {
  const {location} = usePlatformServices();
  const [status, setStatus] = useState<CurrentPosition['status']>('idle');

  async function requestPosition() {
    setStatus('locating');
    const result = await location.getCurrentPosition();
    setStatus(result.status);
    if (result.status === 'located') {
      onLocated(result.coordinates);
    }
  }

  return {status, requestPosition};
}
