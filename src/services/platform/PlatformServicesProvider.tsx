import {createContext, useContext, type ReactNode} from 'react';
import type {PlatformServices} from './platformServices.types';

const PlatformServicesContext = createContext<PlatformServices | null>(null);

interface PlatformServicesProviderProps {
  services: PlatformServices;
  children: ReactNode;
}

export function PlatformServicesProvider({
  services,
  children,
}: PlatformServicesProviderProps) {
  return (
    <PlatformServicesContext value={services}>
      {children}
    </PlatformServicesContext>
  );
}

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (services === null) {
    throw new Error(
      'usePlatformServices requires a PlatformServicesProvider ancestor',
    );
  }
  return services;
}
