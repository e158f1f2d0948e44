import type { SendRequest } from './client';
import type { RequestBody, ResponseBody, Schemas } from './types';

export function listMemberships(
  sendRequest: SendRequest,
): Promise<ResponseBody<'listMemberships'>> {
  return sendRequest({ method: 'GET', url: '/memberships' });
}

export function joinClass(
  sendRequest: SendRequest,
  data: RequestBody<'joinClass'>,
): Promise<ResponseBody<'joinClass'>> {
  return sendRequest({ method: 'POST', url: '/memberships', data });
}

export function removeMembership(
  sendRequest: SendRequest,
  membershipId: string,
): Promise<ResponseBody<'removeMembership'>> {
  return sendRequest({
    method: 'PATCH',
    url: `/memberships/${membershipId}`,
    data: { state: 'removed' } satisfies Schemas['RemoveMembershipRequest'],
  });
}
