import { z } from 'zod';

import { outfitIdSchema } from './outfits';
import {
  ADJECTIVE_IDS,
  AVATAR_IDS,
  avatarIdSchema,
  type Pseudonym,
  pseudonymSchema,
  splitPseudonym,
} from './pseudonyms';
import type { Random } from './random';
import { difficultySchema, type Grade, GRADES, gradeSchema } from './subjects';

export const MAX_PROFILE_COUNT = 4;

/** The fields that a parent edits. */
const profileSettingsSchema = z.object({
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

/** Lists `values` cyclically, starting after `previousValue`. */
function listValuesAfter<Value>(values: Value[], previousValue: Value): Value[] {
  const startIndex = values.indexOf(previousValue) + 1;
  return [...values.slice(startIndex), ...values.slice(0, startIndex)];
}

/**
 * The first pseudonym is random, so that classmates differ. A sibling gets the next unused animal,
 * so that a child who cannot read finds their own tile.
 */
function suggestPseudonym(siblings: ChildProfile[], random: Random): Pseudonym {
  const lastSibling = siblings.at(-1);
  if (!lastSibling) return `${random.pickItem(ADJECTIVE_IDS)}-${random.pickItem(AVATAR_IDS)}`;

  const previous = splitPseudonym(lastSibling.pseudonym);
  const [adjectiveId = 'swift'] = listValuesAfter(ADJECTIVE_IDS, previous.adjectiveId);
  const [animalId = 'fox'] = listValuesAfter(AVATAR_IDS, previous.animalId).filter((id) =>
    siblings.every(({ avatarId }) => avatarId !== id),
  );
  return `${adjectiveId}-${animalId}`;
}

export function createDefaultSettings(siblings: ChildProfile[], random: Random): ProfileSettings {
  const pseudonym = suggestPseudonym(siblings, random);
  return {
    pseudonym,
    avatarId: splitPseudonym(pseudonym).animalId,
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
