import fs from 'node:fs';
import path from 'node:path';

import { once } from 'es-toolkit';
import { createMp3Encoder } from 'wasm-media-encoders';

import { getCacheFile } from '../source/cache';
import type { Phrase } from '../source/exerciseSource';
import { writeFileAtomically } from '../source/writeFileAtomically';
import { renderBackgroundSound } from './renderBackgroundSound';
import { renderPhrases } from './renderPhrases';
import { SAMPLE_RATE } from './signal';

const BITRATE_KBPS = 48;

/** Part of each cache key, so that a change to the synthesiser renders all clips again. */
const SYNTHESIZER_SOURCE = fs
  .readdirSync(__dirname)
  .filter((name) => !name.endsWith('.test.ts'))
  .map((name) => fs.readFileSync(path.join(__dirname, name), 'utf8'))
  .join('');

const loadEncoder = once(createMp3Encoder);

async function encodeMp3(samples: Float32Array): Promise<Buffer> {
  const encoder = await loadEncoder();
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: 1, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the frames are copied before `finalize`.
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}

async function readCachedClip(key: string, render: () => Promise<Float32Array>): Promise<Buffer> {
  const file = getCacheFile('sounds', SYNTHESIZER_SOURCE + key);
  if (!fs.existsSync(file)) writeFileAtomically(file, await encodeMp3(await render()));
  return fs.readFileSync(file);
}

export function createToneMp3(phrases: Phrase[]): Promise<Buffer> {
  return readCachedClip(JSON.stringify(phrases), () => renderPhrases(phrases));
}

export function createBackgroundMp3(): Promise<Buffer> {
  return readCachedClip('background', renderBackgroundSound);
}
