import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { getCacheFile } from '../source/cache';
import { writeFileAtomically } from '../source/writeFileAtomically';

/** Hashes the name and content of a file, or of everything in a directory. */
function hashPath(entry: string): string {
  if (!fs.existsSync(entry)) return 'missing';
  const content = fs.statSync(entry).isFile()
    ? fs.readFileSync(entry)
    : fs
        .readdirSync(entry)
        .map((name) => hashPath(path.join(entry, name)))
        .join();
  return createHash('sha256').update(entry).update(content).digest('hex');
}

/** Calls `build` unless an earlier call turned the same inputs into the current outputs. Returns whether it ran. */
export async function runIfStale(
  inputPaths: string[],
  outputPaths: string[],
  build: () => Promise<void>,
): Promise<boolean> {
  const inputHashes = inputPaths.map(hashPath);
  const getMarkerFile = (): string =>
    getCacheFile('builds', [...inputHashes, ...outputPaths.map(hashPath)].join());
  if (fs.existsSync(getMarkerFile())) return false;
  await build();
  writeFileAtomically(getMarkerFile(), '');
  return true;
}
