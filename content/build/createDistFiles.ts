import path from 'node:path';

import { createToneMp3 } from '../sounds/mp3Clips';
import type { AssembledPack } from './assemblePacks';
import { encodeJson, type OutputFiles } from './syncDirectory';

/** Creates the pack directories that the server publishes. */
export async function createDistFiles(packs: AssembledPack[]): Promise<OutputFiles> {
  const files: OutputFiles = new Map();
  for (const { pack, manifest, tones } of packs) {
    for (const [audioFile, phrases] of tones) {
      files.set(path.join(pack.id, 'audio', audioFile), await createToneMp3(phrases));
    }
    files.set(path.join(pack.id, 'manifest.json'), encodeJson(manifest));
    files.set(path.join(pack.id, 'pack.json'), encodeJson(pack));
  }
  return files;
}
