import { sortBy } from 'es-toolkit/array/sortBy';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LocalDate } from '../dates';
import type { Pseudonym } from '../pseudonyms';

export const MAX_OPEN_ASSIGNMENT_COUNT = 10;
/** With fewer results, class statistics would reveal individual scores. */
export const MIN_STATISTICS_RESULT_COUNT = 5;
const MAX_CLASS_NAME_LENGTH = 40;

export interface NamedMember {
  membershipId: string;
  pseudonym: Pseudonym;
  pseudonymNumber: number;
  /** The localised pseudonym with its number. */
  name: string;
}

interface SortableAssignment {
  state: 'open' | 'closed';
  dueDate: LocalDate;
  createdAt: string;
}

export function createClassNameSchema(t: TFunction<'teacher'>): z.ZodString {
  return z
    .string()
    .normalize()
    .overwrite((name) => name.replace(/\s+/g, ' '))
    .trim()
    .min(1, t('editor.nameRequired'))
    .max(MAX_CLASS_NAME_LENGTH, t('editor.nameTooLong', { max: MAX_CLASS_NAME_LENGTH }));
}

/** Orders open assignments by earliest due date, and closed ones by latest. */
export function groupAssignments<Assignment extends SortableAssignment>(
  assignments: Assignment[],
): { open: Assignment[]; closed: Assignment[] } {
  const sortedAssignments = sortBy(assignments, ['dueDate', 'createdAt']);
  return {
    open: sortedAssignments.filter(({ state }) => state === 'open'),
    closed: sortedAssignments.filter(({ state }) => state === 'closed').reverse(),
  };
}

/** Orders members by localised name, and equal pseudonyms by their number. */
export function sortMembers(members: NamedMember[], language: string): NamedMember[] {
  const collator = new Intl.Collator(language);
  return [...members].sort((first, second) =>
    first.pseudonym === second.pseudonym
      ? first.pseudonymNumber - second.pseudonymNumber
      : collator.compare(first.name, second.name),
  );
}

export function countCompletedAssignments(
  assignments: { completedMembershipIds: string[] }[],
  membershipId: string,
): number {
  return assignments.filter(({ completedMembershipIds }) =>
    completedMembershipIds.includes(membershipId),
  ).length;
}
