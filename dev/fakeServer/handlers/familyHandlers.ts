import type { Schemas } from '@/api/types';
import { MAX_PROFILE_COUNT } from '@/domain/profile';

import { type Handlers, throwApiError } from '../handler';
import { describeFamily, getFamilyId, getOwnProfile, listOwnProfiles } from '../queries';

const DEFAULT_PAGE_SIZE = 1000;

export const familyHandlers = {
  getFamily: describeFamily,
  saveProfile(context, { path: { profile_id: id }, body }) {
    const family = describeFamily(context);
    if (family.deletedProfileIds.includes(id)) throwApiError(410, 'profile_deleted');
    const isNew = !context.database.profiles.has(id);
    if (isNew && family.profiles.length >= MAX_PROFILE_COUNT)
      throwApiError(409, 'profile_limit_reached');
    const profile = { ...body, id, familyId: family.id };
    const attempts = isNew ? new Map() : getOwnProfile(context, id).attempts;
    context.database.profiles.set(id, { profile, attempts });
    context.notifyOtherSessions({ name: 'family:changed' });
    return profile;
  },
  deleteProfile(context, { path: { profile_id: id } }) {
    const { profiles, familyIdsByDeletedProfileId } = context.database;
    if (profiles.has(id)) profiles.delete(getOwnProfile(context, id).profile.id);
    familyIdsByDeletedProfileId.set(id, getFamilyId(context));
    context.notifyOtherSessions({ name: 'family:changed' });
  },
  uploadAttempts(context, { body }) {
    const { deletedProfileIds } = describeFamily(context);
    const profiles = listOwnProfiles(context);
    const result: Schemas['AttemptBatchResult'] = { acceptedIds: [], rejected: [] };
    body.attempts.forEach((attempt, index) => {
      const storedAttempts = profiles.find(
        ({ profile }) => profile.id === attempt.profileId,
      )?.attempts;
      if (storedAttempts) {
        if (!storedAttempts.has(attempt.id)) storedAttempts.set(attempt.id, attempt);
        result.acceptedIds.push(attempt.id);
      } else {
        const code = deletedProfileIds.includes(attempt.profileId)
          ? 'profile_deleted'
          : 'profile_not_found';
        result.rejected.push({ index, id: attempt.id, code, fields: {} });
      }
    });
    const acceptedAttempts = body.attempts.filter(({ id }) => result.acceptedIds.includes(id));
    for (const profileId of new Set(acceptedAttempts.map((attempt) => attempt.profileId)))
      context.notifyOtherSessions({ name: 'attempts:changed', profileId });
    return result;
  },
  listAttempts(context, { path, query }) {
    const storedAttempts = [...getOwnProfile(context, path.profile_id).attempts.values()];
    const cursor = Number(query.cursor ?? 0);
    const attempts = storedAttempts.slice(
      cursor,
      cursor + Number(query.limit ?? DEFAULT_PAGE_SIZE),
    );
    const nextCursor = cursor + attempts.length;
    return { attempts, nextCursor, hasMore: nextCursor < storedAttempts.length };
  },
} satisfies Partial<Handlers>;
