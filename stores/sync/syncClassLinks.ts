import { listFamilyAssignments } from '@/api/assignmentsApi';
import { ignoreErrorCodes, type SendRequest } from '@/api/client';
import { listMemberships, removeMembership } from '@/api/membershipsApi';
import type { Schemas } from '@/api/types';
import type { ClassLink } from '@/domain/classLinks';

import type { ClassLinksStore } from '../classLinksStore';

function createClassLink(
  membership: Schemas['Membership'],
  assignments: Schemas['FamilyAssignment'][],
): ClassLink {
  return {
    membershipId: membership.id,
    profileId: membership.profileId,
    className: membership.className,
    pseudonymNumber: membership.pseudonymNumber,
    assignments: assignments
      .filter(({ membershipId }) => membershipId === membership.id)
      .map(({ id, topicId, difficulty, dueAt }) => ({ id, topicId, difficulty, dueAt })),
  };
}

export async function uploadUnlinks(
  sendRequest: SendRequest,
  store: ClassLinksStore,
): Promise<void> {
  for (const membershipId of store.getState().unlinkedMembershipIds) {
    await ignoreErrorCodes(removeMembership(sendRequest, membershipId), 'not_found');
    await store.update((state) => ({
      ...state,
      unlinkedMembershipIds: state.unlinkedMembershipIds.filter((id) => id !== membershipId),
    }));
  }
}

export async function downloadClassLinks(
  sendRequest: SendRequest,
  store: ClassLinksStore,
): Promise<void> {
  const [{ memberships }, { assignments }] = await Promise.all([
    listMemberships(sendRequest),
    listFamilyAssignments(sendRequest),
  ]);
  await store.update((state) => ({
    ...state,
    links: memberships
      .filter(({ id }) => !state.unlinkedMembershipIds.includes(id))
      .map((membership) => createClassLink(membership, assignments)),
  }));
}
