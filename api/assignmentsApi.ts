import type { SendRequest } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';

export function listFamilyAssignments(
  sendRequest: SendRequest,
): Promise<ResponseBody<'listFamilyAssignments'>> {
  return sendRequest({ method: 'GET', url: '/assignments' });
}

export function createAssignment(
  sendRequest: SendRequest,
  data: RequestBody<'createAssignment'>,
): Promise<ResponseBody<'createAssignment'>> {
  return sendRequest({ method: 'POST', url: '/assignments', data });
}

export function closeAssignment(
  sendRequest: SendRequest,
  assignmentId: string,
): Promise<ResponseBody<'closeAssignment'>> {
  return sendRequest({
    method: 'PATCH',
    url: `/assignments/${assignmentId}`,
    data: { state: 'closed' } satisfies Schemas['CloseAssignmentRequest'],
  });
}
