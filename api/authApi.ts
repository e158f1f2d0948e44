import type { SendRequest } from './client';
import type { Schemas } from './types';

export function register(
  sendRequest: SendRequest,
  data: Schemas['RegisterRequest'],
): Promise<Schemas['Session']> {
  return sendRequest({ method: 'POST', url: '/auth/register', data });
}

export function login(
  sendRequest: SendRequest,
  data: Schemas['LoginRequest'],
): Promise<Schemas['Session']> {
  return sendRequest({ method: 'POST', url: '/auth/login', data });
}

export function logout(sendRequest: SendRequest): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/logout' });
}

export function requestResetCode(
  sendRequest: SendRequest,
  data: Schemas['ResetCodeRequest'],
): Promise<void> {
  return sendRequest({ method: 'POST', url: '/auth/password-reset', data });
}

export function resetPassword(
  sendRequest: SendRequest,
  data: Schemas['ResetPasswordRequest'],
): Promise<Schemas['Session']> {
  return sendRequest({ method: 'POST', url: '/auth/password-reset/confirm', data });
}
