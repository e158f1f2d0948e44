import type { Catalog } from '@/domain/content/pack';

import type { AudioSource } from './audio/audioOutput';

/** A pack's files, whether bundled with the app or downloaded. */
export interface PackFiles {
  packJson: string;
  /** Returns null when the file is not on the device. */
  getAudioSource(audioFile: string): AudioSource | null;
}

/** The catalogue and the free packs that ship with the app. */
export interface BundledContent {
  readCatalog(): Promise<Catalog>;
  openPack(packId: string): Promise<PackFiles>;
}
