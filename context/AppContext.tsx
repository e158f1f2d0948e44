import { createContext } from 'react';

import type { Services } from '@/services/services';
import type { Stores } from '@/stores/stores';

export const ServicesContext = createContext<Services | null>(null);
export const StoresContext = createContext<Stores | null>(null);
