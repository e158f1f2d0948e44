import { groupBy, sampleSize, sumBy } from 'es-toolkit';

import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, normalizeInviteCode } from '@/domain/inviteCode';

import { createId, getTimestamp } from '../database';
import { type Handlers, throwApiError } from '../handler';
import {
  describeAssignments,
  describeClass,
  describeClassDetail,
  describeMembership,
  getOwnClass,
  getOwnProfile,
  getPercent,
  listMembers,
  listOwnClasses,
  listOwnMemberships,
  listOwnProfiles,
} from '../queries';

function createInviteCode(): string {
  return sampleSize(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH).join('');
}

export const classHandlers = {
  listClasses: (context) => ({
    classes: listOwnClasses(context).map((schoolClass) =>
      describeClass(context.database, schoolClass),
    ),
  }),
  createClass({ database, getCaller }, { body }) {
    const fields = {
      ...body,
      id: createId(),
      inviteCode: createInviteCode(),
      createdAt: getTimestamp(),
    };
    const schoolClass = {
      teacherId: getCaller().account.id,
      fields,
      memberships: [],
      assignments: [],
    };
    database.classes.push(schoolClass);
    return describeClassDetail(database, schoolClass);
  },
  getClass: (context, { path }) =>
    describeClassDetail(context.database, getOwnClass(context, path.class_id)),
  updateClass(context, { path, body }) {
    const schoolClass = getOwnClass(context, path.class_id);
    schoolClass.fields.name = body.name ?? schoolClass.fields.name;
    schoolClass.fields.grade = body.grade ?? schoolClass.fields.grade;
    return describeClassDetail(context.database, schoolClass);
  },
  deleteClass(context, { path }) {
    const { classes } = context.database;
    classes.splice(classes.indexOf(getOwnClass(context, path.class_id)), 1);
  },
  renewInviteCode(context, { path }) {
    const schoolClass = getOwnClass(context, path.class_id);
    schoolClass.fields.inviteCode = createInviteCode();
    return describeClassDetail(context.database, schoolClass);
  },
  getClassProgress(context, { path }) {
    const schoolClass = getOwnClass(context, path.class_id);
    const members = listMembers(context.database, schoolClass);
    const assignments = describeAssignments(context.database, schoolClass);
    const topics = Object.entries(groupBy(assignments, ({ topicId }) => topicId)).map(
      ([topicId, topicAssignments]) => {
        const assignmentCount = topicAssignments.length;
        const completedCount = sumBy(topicAssignments, (assignment) => assignment.completedCount);
        return {
          topicId,
          assignmentCount,
          completedCount,
          completionPercent: getPercent(completedCount, assignmentCount * members.length),
        };
      },
    );
    return {
      ...describeClass(context.database, schoolClass),
      classId: path.class_id,
      members: members.map(({ id, pseudonym, pseudonymNumber }) => ({
        membershipId: id,
        pseudonym,
        pseudonymNumber,
      })),
      assignments,
      topics,
    };
  },
  listMemberships: (context) => ({ memberships: listOwnMemberships(context) }),
  joinClass(context, { body: { inviteCode, profileId } }) {
    const { pseudonym } = getOwnProfile(context, profileId).profile;
    const { classes, profiles } = context.database;
    const { fields, memberships } =
      classes.find(
        (schoolClass) => schoolClass.fields.inviteCode === normalizeInviteCode(inviteCode),
      ) ?? throwApiError(404, 'code_not_found');
    let membership = memberships.find((candidate) => candidate.profileId === profileId);
    if (!membership) {
      const samePseudonymMemberships = memberships.filter(
        (other) => profiles.get(other.profileId)?.profile.pseudonym === pseudonym,
      );
      membership = {
        id: createId(),
        profileId,
        pseudonymNumber: samePseudonymMemberships.length + 1,
        state: 'active',
        joinedAt: getTimestamp(),
      };
      memberships.push(membership);
    }
    membership.state = 'active';
    return describeMembership(membership, pseudonym, fields);
  },
  removeMembership(context, { path }) {
    const profileIds = listOwnProfiles(context).map(({ profile }) => profile.id);
    const removableMemberships = [
      ...listOwnClasses(context).flatMap(({ memberships }) => memberships),
      ...context.database.classes
        .flatMap(({ memberships }) => memberships)
        .filter(({ profileId }) => profileIds.includes(profileId)),
    ];
    const membership =
      removableMemberships.find(({ id }) => id === path.membership_id) ??
      throwApiError(404, 'not_found');
    membership.state = 'removed';
  },
} satisfies Partial<Handlers>;
