import type { AxiosInstance } from 'axios';

import { createRequestSender } from '@/api/client';
import {
  createPackFileHeaders,
  getPackFileRoute,
  getTopicPack,
  getTopicPackFileRoute,
  listPacks,
} from '@/api/packsApi';

import type { SessionStore } from '../account/sessionStore';
import { InstallError, type PackSource } from './installPack';

interface SourceOptions {
  http: AxiosInstance;
  session: SessionStore;
  signal: AbortSignal;
}

export async function fetchSubjectSource(
  packId: string,
  receipt: string | undefined,
  { http, session, signal }: SourceOptions,
): Promise<PackSource> {
  const { packs } = await listPacks(createRequestSender(http, null), signal);
  const pack = packs.find(({ id }) => id === packId);
  if (!pack) throw new InstallError('unavailable');
  return {
    pack,
    url: http.getUri(getPackFileRoute(pack)),
    headers: createPackFileHeaders(await session.getToken(), receipt),
  };
}

export async function fetchTopicSource(
  topicId: string,
  { http, session, signal }: SourceOptions,
): Promise<PackSource> {
  const pack = await getTopicPack(session.sendRequest, topicId, signal);
  return {
    pack,
    url: http.getUri(getTopicPackFileRoute(pack)),
    headers: createPackFileHeaders(await session.getToken()),
  };
}
