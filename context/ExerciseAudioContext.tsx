import { createContext } from 'react';

import type { PackFiles } from '@/services/bundledContent';

interface ExerciseAudioOptions extends Pick<PackFiles, 'getAudioSource'> {
  isReadAloud: boolean;
}

export const ExerciseAudioContext = createContext<ExerciseAudioOptions>({
  getAudioSource: () => null,
  isReadAloud: false,
});
