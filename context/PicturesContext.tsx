import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Pictures } from '@/domain/content/pack';

const PicturesContext = createContext<Pictures>({});

interface PicturesProviderProps {
  pictures: Pictures;
  children: ReactNode;
}

/** Provides the SVG documents of a pack by picture id. */
export function PicturesProvider({ pictures, children }: PicturesProviderProps): ReactElement {
  return <PicturesContext value={pictures}>{children}</PicturesContext>;
}

export function usePictureXml(pictureId: string): string | undefined {
  return useContext(PicturesContext)[pictureId];
}
