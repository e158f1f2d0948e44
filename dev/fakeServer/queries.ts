import { groupBy, meanBy } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import { SET_SIZE } from '@/domain/progress/attempt';

import type { ClassRecord, Database, ProfileRecord } from './database';
import { type RequestContext, throwApiError } from './handler';

export function getFamilyId(context: RequestContext): string {
  return context.getCaller().account.familyId ?? throwApiError(403, 'forbidden');
}

export function listOwnProfiles(context: RequestContext): ProfileRecord[] {
  const { familyId } = context.getCaller().account;
  return [...context.database.profiles.values()].filter(
    ({ profile }) => profile.familyId === familyId,
  );
}

export function getOwnProfile(context: RequestContext, profileId: string): ProfileRecord {
  if (context.database.familyIdsByDeletedProfileId.get(profileId) === getFamilyId(context))
    throwApiError(410, 'profile_deleted');
  return (
    listOwnProfiles(context).find(({ profile }) => profile.id === profileId) ??
    throwApiError(404, 'not_found')
  );
}

export function describeFamily(context: RequestContext): Schemas['Family'] {
  const id = getFamilyId(context);
  return {
    id,
    entitlement: 'free',
    entitlementExpiresAt: null,
    profiles: listOwnProfiles(context).map(({ profile }) => profile),
    deletedProfileIds: [...context.database.familyIdsByDeletedProfileId]
      .filter(([, familyId]) => familyId === id)
      .map(([profileId]) => profileId),
  };
}

export function listOwnClasses(context: RequestContext): ClassRecord[] {
  return context.database.classes.filter(
    ({ teacherId }) => teacherId === context.getCaller().account.id,
  );
}

export function getOwnClass(context: RequestContext, classId: string): ClassRecord {
  return (
    listOwnClasses(context).find(({ fields }) => fields.id === classId) ??
    throwApiError(404, 'not_found')
  );
}

export function describeMembership(
  membership: ClassRecord['memberships'][number],
  pseudonym: Schemas['Membership']['pseudonym'],
  { id, name, grade }: ClassRecord['fields'],
): Schemas['Membership'] {
  return { ...membership, pseudonym, classId: id, className: name, classGrade: grade };
}

export function listMembers(
  database: Database,
  { fields, memberships }: ClassRecord,
): Schemas['Membership'][] {
  return memberships.flatMap((membership) => {
    const pseudonym = database.profiles.get(membership.profileId)?.profile.pseudonym;
    if (!pseudonym || membership.state !== 'active') return [];
    return describeMembership(membership, pseudonym, fields);
  });
}

export function listOwnMemberships(context: RequestContext): Schemas['Membership'][] {
  const profileIds = listOwnProfiles(context).map(({ profile }) => profile.id);
  return context.database.classes
    .flatMap((schoolClass) => listMembers(context.database, schoolClass))
    .filter(({ profileId }) => profileIds.includes(profileId));
}

/** Finds the attempts of the first set that the profile finished for the assignment. */
export function findResultAttempts(
  database: Database,
  assignmentId: string,
  profileId: string,
): Schemas['Attempt'][] {
  const attempts = [...(database.profiles.get(profileId)?.attempts.values() ?? [])];
  const sets = groupBy(
    attempts.filter((attempt) => attempt.assignmentId === assignmentId),
    ({ setId }) => setId,
  );
  return Object.values(sets).find((setAttempts) => setAttempts.length === SET_SIZE) ?? [];
}

export function findResult(
  database: Database,
  assignmentId: string,
  profileId: string,
): Schemas['AssignmentResult'] | undefined {
  const attempts = findResultAttempts(database, assignmentId, profileId);
  const completedAt = attempts.at(-1)?.at;
  if (!completedAt) return undefined;
  return {
    assignmentId,
    profileId,
    completedAt,
    correctRatio: meanBy(attempts, ({ correct }) => Number(correct)),
  };
}

export function listOwnAssignments(context: RequestContext): Schemas['FamilyAssignment'][] {
  const assignments = context.database.classes.flatMap((schoolClass) => schoolClass.assignments);
  return listOwnMemberships(context).flatMap(({ id: membershipId, classId, profileId }) =>
    assignments
      .filter((assignment) => assignment.classId === classId)
      .map((assignment) => ({
        ...assignment,
        membershipId,
        profileId,
        completedAt: findResult(context.database, assignment.id, profileId)?.completedAt ?? null,
      })),
  );
}

export function getPercent(count: number, total: number): number | null {
  return total === 0 ? null : Math.round((100 * count) / total);
}

export function describeAssignments(
  database: Database,
  schoolClass: ClassRecord,
): Schemas['AssignmentProgress'][] {
  const members = listMembers(database, schoolClass);
  return schoolClass.assignments.map((assignment) => {
    const completedMembers = members.filter(({ profileId }) =>
      findResult(database, assignment.id, profileId),
    );
    return {
      ...assignment,
      completedCount: completedMembers.length,
      completionPercent: getPercent(completedMembers.length, members.length),
      completedMembershipIds: completedMembers.map(({ id }) => id),
    };
  });
}

export function describeClass(
  database: Database,
  schoolClass: ClassRecord,
): Schemas['SchoolClass'] {
  return {
    ...schoolClass.fields,
    memberCount: listMembers(database, schoolClass).length,
    openAssignmentCount: schoolClass.assignments.filter(({ state }) => state === 'open').length,
  };
}

export function describeClassDetail(
  database: Database,
  schoolClass: ClassRecord,
): Schemas['ClassDetail'] {
  return {
    ...describeClass(database, schoolClass),
    assignments: describeAssignments(database, schoolClass),
  };
}
