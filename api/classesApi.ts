import type { SendRequest } from './client';
import type { Schemas } from './types';

export function listClasses(sendRequest: SendRequest): Promise<Schemas['ClassList']> {
  return sendRequest({ method: 'GET', url: '/classes' });
}

export function createClass(
  sendRequest: SendRequest,
  data: Schemas['CreateClassRequest'],
): Promise<Schemas['SchoolClass']> {
  return sendRequest({ method: 'POST', url: '/classes', data });
}

export function getClass(
  sendRequest: SendRequest,
  classId: string,
): Promise<Schemas['ClassDetail']> {
  return sendRequest({ method: 'GET', url: `/classes/${classId}` });
}

export function updateClass(
  sendRequest: SendRequest,
  classId: string,
  data: Schemas['UpdateClassRequest'],
): Promise<Schemas['SchoolClass']> {
  return sendRequest({ method: 'PATCH', url: `/classes/${classId}`, data });
}

export function deleteClass(sendRequest: SendRequest, classId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/classes/${classId}` });
}

export function renewInviteCode(
  sendRequest: SendRequest,
  classId: string,
): Promise<Schemas['SchoolClass']> {
  return sendRequest({ method: 'POST', url: `/classes/${classId}/invite-code` });
}

export function getClassProgress(
  sendRequest: SendRequest,
  classId: string,
): Promise<Schemas['ClassProgress']> {
  return sendRequest({ method: 'GET', url: `/classes/${classId}/progress` });
}
