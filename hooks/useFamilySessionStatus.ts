import { useStore } from 'zustand';

import type { SessionState } from '@/stores/account/sessionStore';

import { useStores } from './useStores';

export function useFamilySessionStatus(): SessionState['status'] {
  return useStore(useStores().familySession, (session) => session.status);
}
