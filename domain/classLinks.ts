import { z } from 'zod';

import { difficultySchema } from './subjects';

const openAssignmentSchema = z.object({
  id: z.string(),
  topicId: z.string(),
  difficulty: difficultySchema,
  dueAt: z.string(),
});

/** A child's active membership in a class, with the class's open assignments. */
export const classLinkSchema = z.object({
  membershipId: z.string(),
  profileId: z.string(),
  className: z.string(),
  /** Tells children with equal pseudonyms apart; 1 for the first. */
  pseudonymNumber: z.int(),
  assignments: z.array(openAssignmentSchema),
});

export type OpenAssignment = z.infer<typeof openAssignmentSchema>;
export type ClassLink = z.infer<typeof classLinkSchema>;
