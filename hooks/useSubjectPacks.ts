import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { createRequestSender } from '@/api/client';
import { listPacks } from '@/api/packsApi';
import { listSubjectPacks, type SubjectPack } from '@/domain/packs/subjectPacks';
import type { Grade } from '@/domain/subjects';

import { useActivePacks } from './useActivePacks';
import { useServices } from './useServices';
import { useStores } from './useStores';
import { useTier } from './useTier';

interface SubjectPacksView {
  /** Complete without the server's list too, but then without sizes and updates. */
  subjectPacks: SubjectPack[];
  listQuery: UseQueryResult;
}

export function useSubjectPacks(grade: Grade): SubjectPacksView {
  const { http } = useServices();
  const tier = useTier();
  const activePacks = useActivePacks();
  const downloads = useStore(useStores().downloads);
  const listQuery = useQuery({
    queryKey: ['packs'],
    queryFn: () => listPacks(createRequestSender(http, null)),
  });
  const publishedPacks = listQuery.data?.packs ?? [];
  const subjectPacks = listSubjectPacks(grade, { tier, activePacks, publishedPacks, downloads });
  return { subjectPacks, listQuery };
}
