import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { TopicContent } from '@/stores/contentStore';
import { loadPreviewTopic } from '@/stores/packs/topicPacks';

import { useStores } from './useStores';

/** Loads a topic's exercises for the teacher, with a download where one is needed. */
export function usePreviewTopicQuery(topicId: string): UseQueryResult<TopicContent> {
  const stores = useStores();
  useEffect(() => stores.activePacks.retainFiles(), [stores]);

  return useQuery({
    queryKey: ['previewTopic', topicId],
    queryFn: () => loadPreviewTopic(stores, topicId),
    // Bundled topics load offline. A failed download is repeated on reconnect.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    // The content refers to files that may be removed once no screen shows them.
    gcTime: 0,
  });
}
