import { z } from 'zod';

import { outfitIdSchema } from './outfits';
import { ADJECTIVE_IDS, AVATAR_IDS, avatarIdSchema, pseudonymSchema } from './pseudonyms';
import { difficultySchema, type Grade, GRADES, gradeSchema } from './subjects';

export const MAX_PROFILE_COUNT = 4;

/** The fields that a parent edits. */
export const profileSettingsSchema = z.object({
  pseudonym: pseudonymSchema,
  avatarId: avatarIdSchema,
  grade: gradeSchema,
  defaultDifficulty: difficultySchema,
  calmMode: z.boolean(),
  readAloud: z.boolean(),
});

/** A profile's stars are not stored here: they are derived from its attempts. */
export const childProfileSchema = profileSettingsSchema.extend({
  id: z.string(),
  /** Null until the profile is merged into an account. */
  familyId: z.string().nullable(),
  outfitId: outfitIdSchema,
  createdAt: z.string(),
});

export type ProfileSettings = z.infer<typeof profileSettingsSchema>;
export type ChildProfile = z.infer<typeof childProfileSchema>;

/** Suggests an animal that no sibling has, so that a child who cannot read finds their own tile. */
export function createDefaultSettings(siblings: ChildProfile[]): ProfileSettings {
  const avatarId =
    AVATAR_IDS.find((id) => siblings.every((sibling) => sibling.avatarId !== id)) ?? 'fox';
  return {
    pseudonym: `${ADJECTIVE_IDS[siblings.length] ?? 'swift'}-${avatarId}`,
    avatarId,
    grade: 1,
    defaultDifficulty: 1,
    calmMode: false,
    readAloud: true,
  };
}

/** Lists each grade that has a profile once, in ascending order. */
export function listProfileGrades(profiles: ChildProfile[]): Grade[] {
  return GRADES.filter((grade) => profiles.some((profile) => profile.grade === grade));
}
