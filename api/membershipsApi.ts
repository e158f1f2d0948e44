import type { SendRequest } from './client';
import type { Schemas } from './types';

export function listMemberships(sendRequest: SendRequest): Promise<Schemas['MembershipList']> {
  return sendRequest({ method: 'GET', url: '/memberships' });
}

export function joinClass(
  sendRequest: SendRequest,
  data: Schemas['JoinClassRequest'],
): Promise<Schemas['Membership']> {
  return sendRequest({ method: 'POST', url: '/memberships', data });
}

export function removeMembership(sendRequest: SendRequest, membershipId: string): Promise<void> {
  return sendRequest({
    method: 'PATCH',
    url: `/memberships/${membershipId}`,
    data: { state: 'removed' } satisfies Schemas['RemoveMembershipRequest'],
  });
}
