import type { ReactElement } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { Owl } from '@/components/owl/Owl';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { OwlNote } from './OwlNote';

/** An empty state that is small enough to fit below other content. */
export function EmptySection({ title, message }: { title: string; message: string }): ReactElement {
  const isNarrow = useIsNarrow();
  if (isNarrow) return <OwlNote title={title} message={message} />;
  return (
    <EmptyState illustration={<Owl pose="idle" size={112} />} title={title} message={message} />
  );
}
