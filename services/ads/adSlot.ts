/**
 * An implementation must request child-directed, non-personalised ads that are labelled, static,
 * silent and closable at once. It receives no identifier and no targeting data.
 */
export interface AdSlot {
  /** Loads an ad without showing it. Resolves to false when there is none. */
  requestInterstitial(): Promise<boolean>;
  /** Shows the loaded ad. */
  show(): Promise<void>;
}

export const emptyAdSlot: AdSlot = {
  requestInterstitial: async () => false,
  show: async () => undefined,
};
