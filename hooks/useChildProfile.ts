import { useContext } from 'react';

import { ChildProfileContext } from '@/context/ChildProfileContext';
import type { ChildProfile } from '@/domain/profile';

export function useChildProfile(): ChildProfile {
  const profile = useContext(ChildProfileContext);
  if (!profile) throw new Error('useChildProfile requires a ChildProfileContext provider');
  return profile;
}
