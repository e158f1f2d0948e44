import { z } from 'zod';

const adjectiveIdSchema = z.enum([
  'swift',
  'brave',
  'clever',
  'merry',
  'kind',
  'curious',
  'calm',
  'bright',
  'gentle',
  'lively',
  'funny',
  'strong',
  'alert',
  'sunny',
]);
export const avatarIdSchema = z.enum([
  'fox',
  'panda',
  'hedgehog',
  'whale',
  'rabbit',
  'cat',
  'dog',
  'lion',
  'frog',
  'penguin',
  'turtle',
  'koala',
  'otter',
  'bear',
  'tiger',
  'dolphin',
]);
export const pseudonymSchema = z.templateLiteral([adjectiveIdSchema, '-', avatarIdSchema]);

type AdjectiveId = z.infer<typeof adjectiveIdSchema>;
export type AvatarId = z.infer<typeof avatarIdSchema>;
export type Pseudonym = z.infer<typeof pseudonymSchema>;

export const ADJECTIVE_IDS = adjectiveIdSchema.options;
export const AVATAR_IDS = avatarIdSchema.options;

export function splitPseudonym(pseudonym: Pseudonym): {
  adjectiveId: AdjectiveId;
  animalId: AvatarId;
} {
  const [adjectiveId, animalId] = pseudonym.split('-') as [AdjectiveId, AvatarId];
  return { adjectiveId, animalId };
}
