import { createContext } from 'react';

/** The height that a full-size drawing gives up, as far as it stays legible and tappable. */
export const HeightReductionContext = createContext(0);
