import { omit } from 'es-toolkit/object/omit';
import { z } from 'zod';

import { getPackId } from '../content/pack';
import { gradeSchema, subjectSchema, tierSchema } from '../subjects';

export const activePackSchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  grade: gradeSchema,
  tier: tierSchema,
  version: z.int(),
  sizeBytes: z.int(),
  sha256: z.string(),
  hasSpeech: z.boolean(),
  topicIds: z.array(z.string()),
  /** Not a path, because iOS moves the app's container between launches. */
  directoryName: z.string(),
});

/** A verified pack on the device. */
export type ActivePack = z.infer<typeof activePackSchema>;

/** By pack id. */
export type ActivePacks = Record<string, ActivePack>;

/** A pack version that the server offers. */
export type PublishedPack = Omit<ActivePack, 'topicIds' | 'directoryName'>;

export function isSingleTopicPack({ id, topicIds }: ActivePack): boolean {
  return topicIds.includes(id);
}

/** A subject's pack also replaces the free pack of its grade, which a full pack contains. */
export function addActivePack(activePacks: ActivePacks, pack: ActivePack): ActivePacks {
  const replacedIds = isSingleTopicPack(pack) ? [] : [getPackId(pack.subject, pack.grade, 'free')];
  return { ...omit(activePacks, replacedIds), [pack.id]: pack };
}

/** Lists the packs that hold `topicId`, those with speech first. */
export function listPacksWithTopic(activePacks: ActivePacks, topicId: string): ActivePack[] {
  return Object.values(activePacks)
    .filter(({ topicIds }) => topicIds.includes(topicId))
    .sort((first, second) => Number(second.hasSpeech) - Number(first.hasSpeech));
}

export function hasTopicSpeech(activePacks: ActivePacks, topicId: string): boolean {
  return listPacksWithTopic(activePacks, topicId).some(({ hasSpeech }) => hasSpeech);
}
