import { z } from 'zod';

export const SUBJECTS = [
  'mathematics',
  'german',
  'generalStudies',
  'english',
  'music',
  'art',
  'physicalEducation',
  'religionEthics',
] as const;
export const GRADES = [1, 2, 3, 4] as const;
export const DIFFICULTIES = [1, 2, 3] as const;
export const TIERS = ['free', 'full'] as const;

export const subjectSchema = z.enum(SUBJECTS);
export const gradeSchema = z.literal(GRADES);
export const difficultySchema = z.literal(DIFFICULTIES);
export const tierSchema = z.enum(TIERS);

export type Subject = z.infer<typeof subjectSchema>;
export type Grade = z.infer<typeof gradeSchema>;
export type Difficulty = z.infer<typeof difficultySchema>;
export type Tier = z.infer<typeof tierSchema>;
