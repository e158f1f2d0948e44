import type { SendRequest } from './client';
import type { Schemas } from './types';

export function listFamilyAssignments(
  sendRequest: SendRequest,
): Promise<Schemas['FamilyAssignmentList']> {
  return sendRequest({ method: 'GET', url: '/assignments' });
}

export function createAssignment(
  sendRequest: SendRequest,
  data: Schemas['CreateAssignmentRequest'],
): Promise<Schemas['Assignment']> {
  return sendRequest({ method: 'POST', url: '/assignments', data });
}

export function closeAssignment(
  sendRequest: SendRequest,
  assignmentId: string,
): Promise<Schemas['Assignment']> {
  return sendRequest({
    method: 'PATCH',
    url: `/assignments/${assignmentId}`,
    data: { state: 'closed' } satisfies Schemas['CloseAssignmentRequest'],
  });
}
