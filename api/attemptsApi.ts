import type { SendRequest } from './client';
import type { Schemas } from './types';

const PAGE_SIZE = 1000;

export function uploadAttempts(
  sendRequest: SendRequest,
  data: Schemas['AttemptBatch'],
): Promise<Schemas['AttemptBatchResult']> {
  return sendRequest({ method: 'POST', url: '/attempts/batch', data });
}

export function listAttempts(
  sendRequest: SendRequest,
  profileId: string,
  cursor: number,
): Promise<Schemas['AttemptPage']> {
  return sendRequest({
    method: 'GET',
    url: `/profiles/${profileId}/attempts`,
    params: { cursor, limit: PAGE_SIZE },
  });
}
