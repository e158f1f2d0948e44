import fs from 'node:fs';
import path from 'node:path';

import { writeFileAtomically } from '../source/writeFileAtomically';

/** File contents by path, relative to the output directory. */
export type OutputFiles = Map<string, Buffer>;

export function encodeJson(value: unknown): Buffer {
  return Buffer.from(JSON.stringify(value));
}

/**
 * Makes `directory` hold exactly `files`. For a bundler that watches it, unchanged files are not
 * touched, the others are written in the map's order, and stale ones are removed last.
 */
export function syncDirectory(directory: string, files: OutputFiles): void {
  fs.mkdirSync(directory, { recursive: true });
  for (const [relativePath, data] of files) {
    const file = path.join(directory, relativePath);
    if (!fs.existsSync(file) || !fs.readFileSync(file).equals(data))
      writeFileAtomically(file, data);
  }
  // In reverse order a directory follows its entries.
  for (const relativePath of fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .sort()
    .reverse()) {
    const entry = path.join(directory, relativePath);
    const isStale = fs.statSync(entry).isDirectory()
      ? fs.readdirSync(entry).length === 0
      : !files.has(relativePath);
    if (isStale) fs.rmSync(entry, { recursive: true });
  }
}
