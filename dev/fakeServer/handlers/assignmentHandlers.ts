import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import { groupBy, meanBy, orderBy, sortBy } from 'es-toolkit';

import type { Schemas } from '@/api/types';
import {
  MAX_OPEN_ASSIGNMENT_COUNT,
  MIN_STATISTICS_RESULT_COUNT,
} from '@/domain/classes/schoolClass';
import { SET_SIZE } from '@/domain/progress/attempt';

import { createId, getTimestamp } from '../database';
import { type Handlers, throwApiError } from '../handler';
import {
  describeClass,
  findResultAttempts,
  getOwnClass,
  listMembers,
  listOwnAssignments,
  listOwnClasses,
} from '../queries';

dayjs.extend(utc);
dayjs.extend(timezone);

const MIN_HELP_COUNT = 2;
const MAX_LISTED_EXERCISE_COUNT = 5;

function hasUsedHelp({ helpStepsUsed, usedAltRoute }: Schemas['Attempt']): boolean {
  return helpStepsUsed > 0 || usedAltRoute;
}

function computeStatistics(attempts: Schemas['Attempt'][]): Schemas['AssignmentStatistics'] | null {
  const resultCount = attempts.length / SET_SIZE;
  if (resultCount < MIN_STATISTICS_RESULT_COUNT) return null;
  const helpedExercises = Object.entries(groupBy(attempts, ({ exerciseId }) => exerciseId))
    .map(([exerciseId, group]) => ({
      exerciseId,
      attemptCount: group.length,
      helpCount: group.filter(hasUsedHelp).length,
    }))
    .filter(({ helpCount }) => helpCount >= MIN_HELP_COUNT);
  return {
    resultCount,
    correctRatio: meanBy(attempts, ({ correct }) => Number(correct)),
    helpRatio: attempts.filter(hasUsedHelp).length / attempts.length,
    mostHelpedExercises: orderBy(helpedExercises, ['helpCount'], ['desc']).slice(
      0,
      MAX_LISTED_EXERCISE_COUNT,
    ),
  };
}

export const assignmentHandlers = {
  listFamilyAssignments(context) {
    const openAssignments = listOwnAssignments(context).filter(({ state }) => state === 'open');
    return { assignments: sortBy(openAssignments, ['dueAt']) };
  },
  createAssignment(context, { body }) {
    const schoolClass = getOwnClass(context, body.classId);
    if (
      describeClass(context.database, schoolClass).openAssignmentCount >= MAX_OPEN_ASSIGNMENT_COUNT
    ) {
      throwApiError(409, 'assignment_limit_reached');
    }
    const assignment: Schemas['Assignment'] = {
      ...body,
      id: createId(),
      dueAt: dayjs.tz(`${body.dueDate}T23:59:59.999`, 'Europe/Berlin').toISOString(),
      state: 'open',
      createdAt: getTimestamp(),
      statistics: null,
    };
    schoolClass.assignments.unshift(assignment);
    return assignment;
  },
  closeAssignment(context, { path }) {
    const assignment =
      listOwnClasses(context)
        .flatMap(({ assignments }) => assignments)
        .find(({ id }) => id === path.assignment_id) ?? throwApiError(404, 'not_found');
    if (assignment.state === 'closed') return assignment;
    const members = listMembers(context.database, getOwnClass(context, assignment.classId));
    assignment.state = 'closed';
    assignment.statistics = computeStatistics(
      members.flatMap(({ profileId }) =>
        findResultAttempts(context.database, assignment.id, profileId),
      ),
    );
    return assignment;
  },
} satisfies Partial<Handlers>;
