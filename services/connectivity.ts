import type { StoreApi } from 'zustand/vanilla';

export type Connectivity = Omit<StoreApi<{ isOnline: boolean }>, 'setState'>;
