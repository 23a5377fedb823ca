import type {ReactNode} from 'react';

interface LocationSharingProviderProps {
  children: ReactNode;
}

export function LocationSharingProvider({
  children,
}: LocationSharingProviderProps) {
  return children;
}
