import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';

import { devicePackStorage, getPacksDirectory } from '@/services/packs/devicePackStorage';
import type { PackStorage } from '@/services/packs/packStorage';

const PACK_ENTRY_PATTERN = /^(pack\.json|audio\/[\w-]+\.mp3)$/;

/** Expo Go lacks the native module of react-native-zip-archive. */
export const expoGoPackStorage: PackStorage = {
  ...devicePackStorage,
  async unzipFile(fileName, directoryName) {
    const archive = await new File(getPacksDirectory(), fileName).bytes();
    const entries = unzipSync(archive, { filter: ({ name }) => PACK_ENTRY_PATTERN.test(name) });
    for (const [path, bytes] of Object.entries(entries)) {
      const file = new File(getPacksDirectory(), directoryName, path);
      file.create({ intermediates: true });
      file.write(bytes);
    }
  },
};
