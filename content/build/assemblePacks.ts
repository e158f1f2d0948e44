import { uniq } from 'es-toolkit';

import { type Catalog, getPackId, type Pack, PACK_FORMAT_VERSION } from '@/domain/content/pack';
import { GRADES, SUBJECTS, TIERS } from '@/domain/subjects';

import type { Phrase } from '../source/exerciseSource';
import type { SpeechSegment } from '../speech/createSpeech';
import { collectPictures } from './collectPictures';
import type { CompiledTopic } from './compileTopic';
import { isPlayableWithoutSpeech, listTopicPictureUses } from './exerciseAssets';
import { selectPackTopics } from './selectPackTopics';

/** Tells the server which speech to render and what a single-topic pack holds. */
interface Manifest {
  speech: Record<string, SpeechSegment[]>;
  topics: Record<string, { audioFiles: string[]; pictureIds: string[] }>;
}

export interface AssembledPack {
  pack: Pack;
  manifest: Manifest;
  tones: Map<string, Phrase[]>;
}

function listPictureIds(topic: CompiledTopic): string[] {
  return uniq(listTopicPictureUses(topic).map(({ pictureId }) => pictureId)).sort();
}

function createManifest(topics: CompiledTopic[]): Manifest {
  const topicEntries = topics.map((compiledTopic) => {
    const { topic, clips } = compiledTopic;
    const audioFiles = [...clips.speech.keys(), ...clips.tones.keys()].sort();
    return [topic.id, { audioFiles, pictureIds: listPictureIds(compiledTopic) }] as const;
  });
  return {
    speech: Object.fromEntries(topics.flatMap(({ clips }) => [...clips.speech])),
    topics: Object.fromEntries(topicEntries),
  };
}

function assemblePack(
  topics: CompiledTopic[],
  { subject, grade, tier }: Pick<Pack, 'subject' | 'grade' | 'tier'>,
): AssembledPack {
  return {
    pack: {
      formatVersion: PACK_FORMAT_VERSION,
      id: getPackId(subject, grade, tier),
      subject,
      grade,
      tier,
      topics: topics.map(({ topic }) => topic),
      exercises: topics.flatMap(({ tasks }) => tasks.map(({ exercise }) => exercise)),
      pictures: collectPictures(topics.flatMap(listPictureIds)),
    },
    manifest: createManifest(topics),
    tones: new Map(topics.flatMap(({ clips }) => [...clips.tones])),
  };
}

const PACK_KEYS = SUBJECTS.flatMap((subject) =>
  GRADES.flatMap((grade) => TIERS.map((tier) => ({ subject, grade, tier }))),
);

/** Assembles each pack that has a topic. */
export function assemblePacks(topics: CompiledTopic[]): AssembledPack[] {
  return PACK_KEYS.flatMap((packKey) => {
    const packTopics = selectPackTopics(topics, packKey);
    return packTopics.length > 0 ? assemblePack(packTopics, packKey) : [];
  });
}

export function createCatalog(topics: CompiledTopic[]): Catalog {
  const orderedTopics = PACK_KEYS.filter(({ tier }) => tier === 'full').flatMap((packKey) =>
    selectPackTopics(topics, packKey),
  );
  return {
    topics: orderedTopics.map((compiledTopic) => ({
      ...compiledTopic.topic,
      isPlayableWithoutSpeech: isPlayableWithoutSpeech(compiledTopic),
    })),
    pictures: collectPictures(topics.map(({ topic }) => topic.picture)),
  };
}
