import type { SendRequest } from './client';
import type { Schemas } from './types';

export function deleteAccount(sendRequest: SendRequest): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/account' });
}

export function exportAccount(sendRequest: SendRequest): Promise<Schemas['AccountExport']> {
  return sendRequest({ method: 'GET', url: '/account/export' });
}

export function changePassword(
  sendRequest: SendRequest,
  data: Schemas['ChangePasswordRequest'],
): Promise<Schemas['Session']> {
  return sendRequest({ method: 'PUT', url: '/account/password', data });
}
