import fs from 'node:fs';
import path from 'node:path';

import { hashText } from './hash';
import { CONTENT_DIRECTORY } from './topicFiles';
import { writeFileAtomically } from './writeFileAtomically';

const CACHE_DIRECTORY = path.join(CONTENT_DIRECTORY, '.cache');

/** `key` must hold everything that the cached value depends on. */
export function getCacheFile(namespace: string, key: string): string {
  return path.join(CACHE_DIRECTORY, namespace, hashText(key));
}

export function readCachedText(namespace: string, key: string, createText: () => string): string {
  const file = getCacheFile(namespace, key);
  if (!fs.existsSync(file)) writeFileAtomically(file, createText());
  return fs.readFileSync(file, 'utf8');
}
