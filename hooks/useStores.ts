import { useContext } from 'react';

import { StoresContext } from '@/context/AppContext';
import type { Stores } from '@/stores/stores';

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}
