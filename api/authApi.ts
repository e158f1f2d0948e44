import type { SendRequest } from './client';
import type { RequestBody, ResponseBody } from './types';

export function register(
  sendRequest: SendRequest,
  data: RequestBody<'register'>,
): Promise<ResponseBody<'register'>> {
  return sendRequest({ method: 'POST', url: '/auth/register', data });
}

export function login(
  sendRequest: SendRequest,
  data: RequestBody<'login'>,
): Promise<ResponseBody<'login'>> {
  return sendRequest({ method: 'POST', url: '/auth/login', data });
}

export function logout(sendRequest: SendRequest): Promise<ResponseBody<'logout'>> {
  return sendRequest({ method: 'POST', url: '/auth/logout' });
}

export function requestResetCode(
  sendRequest: SendRequest,
  data: RequestBody<'requestResetCode'>,
): Promise<ResponseBody<'requestResetCode'>> {
  return sendRequest({ method: 'POST', url: '/auth/password-reset', data });
}

export function resetPassword(
  sendRequest: SendRequest,
  data: RequestBody<'resetPassword'>,
): Promise<ResponseBody<'resetPassword'>> {
  return sendRequest({ method: 'POST', url: '/auth/password-reset/confirm', data });
}
