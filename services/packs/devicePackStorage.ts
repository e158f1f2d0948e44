import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { unzip } from 'react-native-zip-archive';

import { formatDigest, HttpStatusError, type PackStorage } from './packStorage';

/** expo-file-system reports a status only in its message, with a colon on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** Not in the cache directory, which the system may empty while the device is offline. */
export function getPacksDirectory(): Directory {
  return new Directory(Paths.document, 'packs');
}

function listPackEntries(): (Directory | File)[] {
  const directory = getPacksDirectory();
  return directory.exists ? directory.list() : [];
}

export const devicePackStorage: PackStorage = {
  async downloadFile(fileName, { url, headers, signal, onProgress }) {
    const directory = getPacksDirectory();
    directory.create({ idempotent: true });
    try {
      await File.downloadFileAsync(url, new File(directory, fileName), {
        headers,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    } catch (error) {
      const status = STATUS_PATTERN.exec(String(error))?.[1];
      throw status ? new HttpStatusError(Number(status)) : error;
    }
  },
  async computeSha256(fileName) {
    const bytes = await new File(getPacksDirectory(), fileName).bytes();
    return formatDigest(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  },
  async unzipFile(fileName, directoryName) {
    const source = new File(getPacksDirectory(), fileName);
    const target = new Directory(getPacksDirectory(), directoryName);
    // zip-archive removes the `file://` prefix but does not percent-decode.
    await unzip(decodeURIComponent(source.uri), decodeURIComponent(target.uri));
  },
  async openPack(directoryName) {
    const directory = new Directory(getPacksDirectory(), directoryName);
    return {
      packJson: await new File(directory, 'pack.json').text(),
      getAudioSource(audioFile) {
        const file = new File(directory, 'audio', audioFile);
        return file.exists ? { uri: file.uri } : null;
      },
    };
  },
  listEntries: async () => listPackEntries().map(({ name }) => name),
  async deleteEntries(names) {
    for (const entry of listPackEntries()) {
      if (names.includes(entry.name)) entry.delete();
    }
  },
  getFreeBytes: async () => Paths.availableDiskSpace,
};
