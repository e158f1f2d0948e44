import type { AxiosRequestConfig } from 'axios';

import { createAuthorizationHeader, type SendRequest } from './client';
import type { ResponseBody, Schemas } from './types';

type PackVersion = Schemas['PackVersion'];

export function listPacks(
  sendRequest: SendRequest,
  signal?: AbortSignal,
): Promise<ResponseBody<'listPacks'>> {
  return sendRequest({ method: 'GET', url: '/packs', signal });
}

export function getTopicPack(
  sendRequest: SendRequest,
  topicId: string,
  signal?: AbortSignal,
): Promise<ResponseBody<'getTopicPack'>> {
  return sendRequest({ method: 'GET', url: `/topics/${topicId}/pack`, signal });
}

export function getPackFileRoute({ id, version }: PackVersion): AxiosRequestConfig {
  return { url: `/packs/${id}/file`, params: { version } };
}

export function getTopicPackFileRoute({ id, version }: PackVersion): AxiosRequestConfig {
  return { url: `/topics/${id}/pack/file`, params: { version } };
}

export function createPackFileHeaders(
  token: string | null,
  receipt?: string,
): Record<string, string> {
  return {
    ...createAuthorizationHeader(token),
    ...(receipt !== undefined && { 'X-Receipt': receipt }),
  };
}
