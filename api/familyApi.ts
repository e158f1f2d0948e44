import type { SendRequest } from './client';
import type { Schemas } from './types';

export function getFamily(sendRequest: SendRequest): Promise<Schemas['Family']> {
  return sendRequest({ method: 'GET', url: '/family' });
}

export function saveProfile(
  sendRequest: SendRequest,
  profileId: string,
  data: Schemas['SaveProfileRequest'],
): Promise<Schemas['Profile']> {
  return sendRequest({ method: 'PUT', url: `/profiles/${profileId}`, data });
}

export function deleteProfile(sendRequest: SendRequest, profileId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/profiles/${profileId}` });
}
