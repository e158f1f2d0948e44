import type { AxiosInstance } from 'axios';

import type { SubscribeToChanges } from '@/api/liveUpdates';

import type { AdSlot } from './ads/adSlot';
import type { AudioOutput } from './audio/audioOutput';
import type { Billing } from './billing/billing';
import type { BundledContent } from './bundledContent';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { PackStorage } from './packs/packStorage';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** The app's collaborators. An entry point passes them to `<App>`. */
export interface Services {
  adSlot: AdSlot;
  audio: AudioOutput;
  billing: Billing;
  bundledContent: BundledContent;
  connectivity: Connectivity;
  http: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  packStorage: PackStorage;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  subscribeToChanges: SubscribeToChanges;
  createId(): string;
  getCurrentTime(): Date;
}
