import { useStore } from 'zustand';

import { isSpeechDownloadNeeded, listSubjectPacks } from '@/domain/packs/subjectPacks';
import type { Grade } from '@/domain/subjects';

import { useActivePacks } from './useActivePacks';
import { useStores } from './useStores';
import { useTier } from './useTier';

export function useIsSpeechDownloadNeeded(grade: Grade): boolean {
  const tier = useTier();
  const activePacks = useActivePacks();
  const downloads = useStore(useStores().downloads);
  return isSpeechDownloadNeeded(
    listSubjectPacks(grade, { tier, activePacks, downloads, publishedPacks: [] }),
  );
}
