import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Owl } from '@/components/owl/Owl';
import { useIsNarrow } from '@/hooks/useIsNarrow';

/** An empty state that is small enough to fit below other content. */
export function EmptySection({ title, message }: { title: string; message: string }): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <EmptyState
      illustration={!isNarrow && <Owl pose="idle" size={112} />}
      title={title}
      message={message}
    />
  );
}
