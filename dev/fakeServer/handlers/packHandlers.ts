import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { memoize } from 'es-toolkit';
import { zipSync } from 'fflate';

import type { Schemas } from '@/api/types';
import type { Pack } from '@/domain/content/pack';

import { type Handlers, type RequestContext, throwApiError } from '../handler';
import { listOwnAssignments } from '../queries';

const CONTENT_DIRECTORY = path.resolve('content/dist');

interface PackArchive {
  details: Schemas['PackVersion'];
  bytes: Uint8Array<ArrayBuffer>;
}

function readPack(packId: string): Pack {
  if (!readdirSync(CONTENT_DIRECTORY).includes(packId)) throwApiError(404, 'not_found');
  return JSON.parse(
    readFileSync(path.join(CONTENT_DIRECTORY, packId, 'pack.json'), 'utf8'),
  ) as Pack;
}

/** The archive has the tones of `sourcePackId` and no speech, which only the real server renders. */
function createArchive(pack: Pack, sourcePackId: string): PackArchive {
  const directory = path.join(CONTENT_DIRECTORY, sourcePackId);
  const toneEntries = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.mp3'))
    .map((name) => [`audio/${path.basename(name)}`, readFileSync(path.join(directory, name))]);
  const bytes = new Uint8Array(
    zipSync({ 'pack.json': Buffer.from(JSON.stringify(pack)), ...Object.fromEntries(toneEntries) }),
  );
  const { id, subject, grade, tier } = pack;
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return {
    bytes,
    details: {
      id,
      subject,
      grade,
      tier,
      version: 1,
      sizeBytes: bytes.length,
      sha256,
      hasSpeech: false,
    },
  };
}

const getPackArchive = memoize((packId: string) => createArchive(readPack(packId), packId));

const getTopicArchive = memoize((topicId: string) => {
  const [subject, grade] = topicId.split('-');
  const pack = readPack(`${subject}-${grade}-full`);
  const topic = pack.topics.find(({ id }) => id === topicId) ?? throwApiError(404, 'not_found');
  const exercises = pack.exercises.filter((exercise) => exercise.topicId === topicId);
  return createArchive({ ...pack, id: topicId, topics: [topic], exercises }, pack.id);
});

function getPermittedTopicArchive(context: RequestContext, topicId: string): PackArchive {
  const isAssigned = listOwnAssignments(context).some(
    (assignment) => assignment.topicId === topicId && assignment.state === 'open',
  );
  if (context.getCaller().account.role !== 'teacher' && !isAssigned)
    throwApiError(404, 'not_found');
  return getTopicArchive(topicId);
}

export const packHandlers = {
  listPacks: () => ({
    packs: readdirSync(CONTENT_DIRECTORY).map((packId) => getPackArchive(packId).details),
  }),
  downloadPack(_, request) {
    const { details, bytes } = getPackArchive(request.path.pack_id);
    if (details.tier === 'full' && request.headers['x-receipt'] !== 'dev-receipt')
      throwApiError(403, 'entitlement_required');
    return new Response(bytes);
  },
  getTopicPack: (context, request) =>
    getPermittedTopicArchive(context, request.path.topic_id).details,
  downloadTopicPack: (context, request) =>
    new Response(getPermittedTopicArchive(context, request.path.topic_id).bytes),
} satisfies Partial<Handlers>;
