import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { Spinner } from '@/components/common/Spinner';
import { Owl } from '@/components/owl/Owl';
import { OwlMessage } from '@/components/owl/OwlMessage';
import type { ExerciseSet } from '@/domain/sets/exerciseSet';
import { findResumableSet } from '@/domain/sets/storedSets';
import type { Difficulty } from '@/domain/subjects';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useServices } from '@/hooks/useServices';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStores } from '@/hooks/useStores';
import { DownloadNeededError, type TopicContent } from '@/stores/contentStore';
import { loadAssignedTopic } from '@/stores/packs/topicPacks';
import { openSet } from '@/stores/practice/openSet';

import { PlayerThemeProvider } from './PlayerThemeProvider';

export interface LoadedTopic {
  content: TopicContent;
  initialSet: ExerciseSet;
}

interface TopicLoaderProps {
  topicId: string;
  /** Defaults to that of the most recent resumable set, else to the profile's. */
  difficulty?: Difficulty;
  assignmentId?: string | null;
  onBack: () => void;
  children: (topic: LoadedTopic) => ReactElement;
}

/** Loads a topic and opens the child's set, with loading and error states. */
export function TopicLoader({
  topicId,
  difficulty,
  assignmentId = null,
  onBack,
  children,
}: TopicLoaderProps): ReactElement {
  const { t } = useTranslation(['player', 'downloads']);
  const services = useServices();
  const stores = useStores();
  const profile = useChildProfile();
  const owlSize = useSizeByWidth({ narrow: 140, regular: 160, wide: 240 });

  async function loadTopic(): Promise<LoadedTopic> {
    const content = await (assignmentId === null
      ? stores.content.loadTopic(topicId)
      : loadAssignedTopic(stores, topicId));
    const practice = stores.profiles.getPracticeStore(profile.id).getState();
    const resumableSet = findResumableSet(practice.sets, { topicId, assignmentId });
    const request = {
      profileId: profile.id,
      topicId,
      assignmentId,
      difficulty: difficulty ?? resumableSet?.difficulty ?? profile.defaultDifficulty,
    };
    return { content, initialSet: openSet(request, content, practice, services) };
  }

  useEffect(() => stores.activePacks.retainFiles(), [stores]);
  const topic = useAsyncValue(loadTopic);
  const isDownloadNeeded = topic.status === 'failed' && topic.error instanceof DownloadNeededError;
  const failureKey = isDownloadNeeded ? 'downloads:needed' : 'loadFailed';
  const title = t(`${failureKey}.title`);
  const message = t(`${failureKey}.message`);
  useOwlSpeech(topic.status === 'failed' ? `${title}. ${message}` : null);

  if (topic.status === 'ready') return children(topic.value);
  return (
    <PlayerThemeProvider>
      <Screen isWide onBack={onBack} contentStyle={styles.content}>
        {topic.status === 'failed' ? (
          <OwlMessage
            pose="thinking"
            title={title}
            description={message}
            action={{ label: t('retry'), icon: 'refresh', onPress: topic.retry }}
          />
        ) : (
          <>
            <Owl pose="idle" size={owlSize} />
            <Spinner />
          </>
        )}
      </Screen>
    </PlayerThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
