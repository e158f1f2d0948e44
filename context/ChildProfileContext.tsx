import { createContext } from 'react';

import type { ChildProfile } from '@/domain/profile';

/** The profile that was opened from the profile picker. */
export const ChildProfileContext = createContext<ChildProfile | null>(null);
