import { CATALOG_ASSET, PACK_ASSETS, TONE_ASSETS } from '@/assets/generated/contentAssets';
import type { Catalog } from '@/domain/content/pack';

import type { BundledContent } from './bundledContent';

export function createAssetContent(
  readAssetText: (asset: number) => Promise<string>,
): BundledContent {
  return {
    readCatalog: async () => JSON.parse(await readAssetText(CATALOG_ASSET)) as Catalog,
    async openPack(packId) {
      const asset = PACK_ASSETS[packId];
      if (asset === undefined) throw new Error(`Pack "${packId}" is not bundled`);
      return {
        packJson: await readAssetText(asset),
        getAudioSource: (audioFile) => TONE_ASSETS[audioFile] ?? null,
      };
    },
  };
}
