import { maxBy } from 'es-toolkit/array/maxBy';
import { partition } from 'es-toolkit/array/partition';

import type { ClassAssignment } from '@/api/types';
import { groupAssignments } from '@/domain/classes/schoolClass';
import type { LocalDate } from '@/domain/dates';

type AssignmentStatus = 'current' | 'overdue' | 'closed';

export function getAssignmentStatus(
  { state, dueDate }: ClassAssignment,
  today: LocalDate,
): AssignmentStatus {
  if (state === 'closed') return 'closed';
  return dueDate < today ? 'overdue' : 'current';
}

export function groupAssignmentsByStatus(
  assignments: ClassAssignment[],
  today: LocalDate,
): Record<AssignmentStatus, ClassAssignment[]> {
  const { open, closed } = groupAssignments(assignments);
  const [current, overdue] = partition(
    open,
    (assignment) => getAssignmentStatus(assignment, today) === 'current',
  );
  return { current, overdue, closed };
}

export function findLatestAssignment(assignments: ClassAssignment[]): ClassAssignment | undefined {
  return maxBy(assignments, ({ createdAt }) => Date.parse(createdAt));
}

/** Returns "open" if any of the topic's assignments is open, and null if it has none. */
export function getTopicAssignmentState(
  assignments: ClassAssignment[],
  topicId: string,
): ClassAssignment['state'] | null {
  const topicAssignments = assignments.filter((assignment) => assignment.topicId === topicId);
  if (topicAssignments.length === 0) return null;
  return topicAssignments.some(({ state }) => state === 'open') ? 'open' : 'closed';
}
