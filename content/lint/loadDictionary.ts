import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { getCacheFile } from '../source/cache';
import { writeFileAtomically } from '../source/writeFileAtomically';
import type { Dictionary } from './spellChecker';

/** Loads the word list `fileName` of a CSpell dictionary package. */
export async function loadDictionary(packageName: string, fileName: string): Promise<Dictionary> {
  // The library is an ES module without a CommonJS entry.
  const { decodeTrie, encodeITrieToBTrie } = await import('cspell-trie-lib');
  const compressedTrie = fs.readFileSync(
    path.join(path.dirname(require.resolve(packageName)), fileName),
  );
  // Parsing the published text form takes seconds, loading the binary form milliseconds.
  const cacheFile = getCacheFile('dictionaries', compressedTrie.toString('base64'));
  if (!fs.existsSync(cacheFile))
    writeFileAtomically(
      cacheFile,
      encodeITrieToBTrie(decodeTrie(gunzipSync(compressedTrie).toString())),
    );
  const trie = decodeTrie(new Uint8Array(fs.readFileSync(cacheFile)));
  return { has: (word) => trie.hasWord(word, true) };
}
