import fs from 'node:fs';
import path from 'node:path';

import { hashText } from './hash';
import { CONTENT_DIRECTORY } from './topicFiles';

/** `key` must hold everything that the cached value depends on. */
export function getCacheFile(namespace: string, key: string): string {
  return path.join(CONTENT_DIRECTORY, '.cache', namespace, hashText(key));
}

/** Renames a finished file into place, so that a concurrent reader never sees a partial one. */
export function writeCacheFile(file: string, data: string | Uint8Array): void {
  const temporaryFile = `${file}.${process.pid}`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(temporaryFile, data);
  fs.renameSync(temporaryFile, file);
}
