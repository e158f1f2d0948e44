import type { ReactElement } from 'react';

import { Screen } from '@/components/common/Screen';
import { Spinner } from '@/components/common/Spinner';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { useAsyncValue } from '@/hooks/useAsyncValue';

import { openGalleryPage } from './galleryLocation';

interface GalleryLoaderProps<Value> {
  load: () => Promise<Value>;
  children: (value: Value) => ReactElement;
}

export function GalleryLoader<Value>({ load, children }: GalleryLoaderProps<Value>): ReactElement {
  const state = useAsyncValue(load);
  if (state.status === 'ready') return children(state.value);
  return (
    <Screen title="Gallery" onBack={() => openGalleryPage('gallery', '')}>
      {state.status === 'failed' ? (
        <OwlMessage pose="thinking" title="Not found" description={String(state.error)} />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
