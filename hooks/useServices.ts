import { useContext } from 'react';

import { ServicesContext } from '@/context/AppContext';
import type { Services } from '@/services/services';

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
