import type { SendRequest } from './client';
import type { RequestBody, ResponseBody } from './types';

const PAGE_SIZE = 1000;

export function uploadAttempts(
  sendRequest: SendRequest,
  data: RequestBody<'uploadAttempts'>,
): Promise<ResponseBody<'uploadAttempts'>> {
  return sendRequest({ method: 'POST', url: '/attempts/batch', data });
}

export function listAttempts(
  sendRequest: SendRequest,
  profileId: string,
  cursor: number,
): Promise<ResponseBody<'listAttempts'>> {
  return sendRequest({
    method: 'GET',
    url: `/profiles/${profileId}/attempts`,
    params: { cursor, limit: PAGE_SIZE },
  });
}
