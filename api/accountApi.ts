import type { SendRequest } from './client';
import type { RequestBody, ResponseBody } from './types';

export function deleteAccount(sendRequest: SendRequest): Promise<ResponseBody<'deleteAccount'>> {
  return sendRequest({ method: 'DELETE', url: '/account' });
}

export function exportAccount(sendRequest: SendRequest): Promise<ResponseBody<'exportAccount'>> {
  return sendRequest({ method: 'GET', url: '/account/export' });
}

export function changePassword(
  sendRequest: SendRequest,
  data: RequestBody<'changePassword'>,
): Promise<ResponseBody<'changePassword'>> {
  return sendRequest({ method: 'PUT', url: '/account/password', data });
}
