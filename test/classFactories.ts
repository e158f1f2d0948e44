import { TOPIC_ID } from './factories';

export function createClassMember(pseudonym, pseudonymNumber = 1) {
  return { membershipId: `${pseudonym}-${pseudonymNumber}`, pseudonym, pseudonymNumber };
}

/** By default open, due on Friday, and completed by one of the two members of the class. */
export function createClassAssignment(overrides = {}) {
  return {
    id: 'assignment-1',
    classId: 'class-1',
    topicId: TOPIC_ID,
    difficulty: 1,
    dueDate: '2027-01-15',
    dueAt: '2027-01-15T22:59:59.999Z',
    state: 'open',
    createdAt: '2027-01-08T10:00:00.000Z',
    statistics: null,
    completedCount: 1,
    completionPercent: 50,
    completedMembershipIds: ['swift-fox-1'],
    ...overrides,
  };
}

/** Has the fields of both `ClassDetail` and `ClassProgress`. */
export function createClassOverview({
  members = [createClassMember('brave-panda'), createClassMember('swift-fox')],
  assignments = [createClassAssignment()],
  topics = [],
} = {}) {
  return {
    id: 'class-1',
    classId: 'class-1',
    name: 'Igelklasse',
    grade: 2,
    inviteCode: 'K7M4XP',
    createdAt: '2027-01-04T10:00:00.000Z',
    memberCount: members.length,
    openAssignmentCount: assignments.filter(({ state }) => state === 'open').length,
    members,
    assignments,
    topics,
  };
}
