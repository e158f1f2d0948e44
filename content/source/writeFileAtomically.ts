import fs from 'node:fs';
import path from 'node:path';

/** Renames a finished file into place, so that a concurrent reader never sees a partial one. */
export function writeFileAtomically(file: string, data: string | Uint8Array): void {
  const temporaryFile = `${file}.${process.pid}`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(temporaryFile, data);
  fs.renameSync(temporaryFile, file);
}
