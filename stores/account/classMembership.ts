import { joinClass } from '@/api/membershipsApi';
import type { Schemas } from '@/api/types';

import type { Stores } from '../stores';
import { downloadClassLinks } from '../sync/syncClassLinks';

export async function linkClass(
  { classLinks, familySession, sync }: Stores,
  request: Schemas['JoinClassRequest'],
): Promise<Schemas['Membership']> {
  // The server needs the profile, and any queued unlink, before the join.
  await sync.runSync();
  return sync.runExclusive(async () => {
    const membership = await joinClass(familySession.sendRequest, request);
    await downloadClassLinks(familySession.sendRequest, classLinks);
    return membership;
  });
}

/** Hides the class and its assignments at once and queues the unlink for the server. */
export async function unlinkClass(
  { classLinks, sync }: Stores,
  membershipId: string,
): Promise<void> {
  await classLinks.update(({ links, unlinkedMembershipIds }) => ({
    links: links.filter((link) => link.membershipId !== membershipId),
    unlinkedMembershipIds: [...unlinkedMembershipIds, membershipId],
  }));
  sync.requestSync();
}
