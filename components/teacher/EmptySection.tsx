import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Owl } from '@/components/owl/Owl';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { OwlBanner } from '@/components/owl/OwlBanner';

/** An empty state that is small enough to fit below other content. */
export function EmptySection({ title, message }: { title: string; message: string }): ReactElement {
  const isNarrow = useIsNarrow();
  if (isNarrow) return <OwlBanner title={title} message={message} />;
  return (
    <EmptyState illustration={<Owl pose="idle" size={112} />} title={title} message={message} />
  );
}
