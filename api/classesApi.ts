import type { SendRequest } from './client';
import type { RequestBody, ResponseBody } from './types';

export function listClasses(sendRequest: SendRequest): Promise<ResponseBody<'listClasses'>> {
  return sendRequest({ method: 'GET', url: '/classes' });
}

export function createClass(
  sendRequest: SendRequest,
  data: RequestBody<'createClass'>,
): Promise<ResponseBody<'createClass'>> {
  return sendRequest({ method: 'POST', url: '/classes', data });
}

export function updateClass(
  sendRequest: SendRequest,
  classId: string,
  data: RequestBody<'updateClass'>,
): Promise<ResponseBody<'updateClass'>> {
  return sendRequest({ method: 'PATCH', url: `/classes/${classId}`, data });
}

export function deleteClass(
  sendRequest: SendRequest,
  classId: string,
): Promise<ResponseBody<'deleteClass'>> {
  return sendRequest({ method: 'DELETE', url: `/classes/${classId}` });
}

export function renewInviteCode(
  sendRequest: SendRequest,
  classId: string,
): Promise<ResponseBody<'renewInviteCode'>> {
  return sendRequest({ method: 'POST', url: `/classes/${classId}/invite-code` });
}

export function getClassProgress(
  sendRequest: SendRequest,
  classId: string,
): Promise<ResponseBody<'getClassProgress'>> {
  return sendRequest({ method: 'GET', url: `/classes/${classId}/progress` });
}
