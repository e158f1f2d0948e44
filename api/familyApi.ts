import type { SendRequest } from './client';
import type { RequestBody, ResponseBody } from './types';

export function getFamily(sendRequest: SendRequest): Promise<ResponseBody<'getFamily'>> {
  return sendRequest({ method: 'GET', url: '/family' });
}

export function saveProfile(
  sendRequest: SendRequest,
  profileId: string,
  data: RequestBody<'saveProfile'>,
): Promise<ResponseBody<'saveProfile'>> {
  return sendRequest({ method: 'PUT', url: `/profiles/${profileId}`, data });
}

export function deleteProfile(
  sendRequest: SendRequest,
  profileId: string,
): Promise<ResponseBody<'deleteProfile'>> {
  return sendRequest({ method: 'DELETE', url: `/profiles/${profileId}` });
}
