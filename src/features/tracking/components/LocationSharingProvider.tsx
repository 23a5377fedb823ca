import {createContext, type ReactNode} from 'react';
import type {LocationFailure} from '../../../services/platform';
import {useLocationReporting} from '../hooks/useLocationReporting';

interface LocationSharingProviderProps {
  children: ReactNode;
}

export const LocationFailureContext = createContext<LocationFailure | null>(
  null,
);

/** Wraps the navigator, so that an engineer's position is sent from any screen. */
export function LocationSharingProvider({
  children,
}: LocationSharingProviderProps) {
  const failure = useLocationReporting();

  return (
    <LocationFailureContext value={failure}>{children}</LocationFailureContext>
  );
}
