import type { AxiosInstance } from 'axios';

import type { SubscribeToChanges } from '@/api/liveUpdates';

import type { AudioOutput } from './audio/audioOutput';
import type { BundledContent } from './bundledContent';
import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './keyValueStorage';
import type { Sharing } from './sharing';
import type { TokenStorage } from './tokenStorage';

/** The app's collaborators. An entry point passes them to `<App>`. */
export interface Services {
  audio: AudioOutput;
  bundledContent: BundledContent;
  connectivity: Connectivity;
  http: AxiosInstance;
  keyValueStorage: KeyValueStorage;
  sharing: Sharing;
  tokenStorage: TokenStorage;
  subscribeToChanges: SubscribeToChanges;
  createId(): string;
  getCurrentTime(): Date;
}
