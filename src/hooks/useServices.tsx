import { createContext, useContext, type ReactNode } from 'react';
import type { Services } from '../services/services';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices requires a ServicesProvider ancestor');
  }
  return services;
}
