import { createContext } from 'react';

import { DEFAULT_OUTFIT_ID, type OutfitId } from '@/domain/outfits';

/** The outfit of every `Owl` that has no `outfitId` prop. */
export const OutfitContext = createContext<OutfitId>(DEFAULT_OUTFIT_ID);
