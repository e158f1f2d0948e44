import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TopicRow, type TopicRowData } from '@/components/child/TopicRow';
import { WorldLayout } from '@/components/child/WorldLayout';
import { AppText } from '@/components/common/AppText';
import { DifficultySelector } from '@/components/profiles/DifficultySelector';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { getTopicProgress } from '@/domain/progress/progress';
import { findRecentDifficulty, findResumableSet } from '@/domain/sets/storedSets';
import type { Difficulty, Subject } from '@/domain/subjects';
import { useActivePacks } from '@/hooks/useActivePacks';
import { useBackgroundSound } from '@/hooks/useBackgroundSound';
import { useCatalog } from '@/hooks/useCatalog';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useStores } from '@/hooks/useStores';
import { useTheme } from '@/hooks/useTheme';
import { useTier } from '@/hooks/useTier';

import type { ChildScreenProps } from '../../navigation/routes';

function useTopicRows(subject: Subject): TopicRowData[] {
  const { id: profileId, grade } = useChildProfile();
  const progress = useProgress(profileId);
  const tier = useTier();
  const activePacks = useActivePacks();
  const rows = useCatalog()
    .topics.filter((topic) => topic.subject === subject && topic.grade === grade)
    .map((topic) => {
      const { stars, reviewStage } = getTopicProgress(progress, topic.id);
      return {
        topic,
        stars,
        access: getTopicAccess(topic, tier, activePacks),
        isFinished: reviewStage > 0,
      };
    });
  const nextIndex = rows.findIndex(
    ({ access, isFinished }) => access === 'playable' && !isFinished,
  );
  return rows.map(({ isFinished, ...row }, index) => {
    const unfinishedStatus = index === nextIndex ? 'next' : 'upcoming';
    return {
      ...row,
      status: isFinished ? 'finished' : unfinishedStatus,
      isLast: index === rows.length - 1,
    };
  });
}

export function WorldScreen({ navigation, route }: ChildScreenProps<'World'>): ReactElement {
  const { subject } = route.params;
  const { t } = useTranslation(['common', 'child']);
  const { spacing } = useTheme();
  const { id: profileId, grade, defaultDifficulty } = useChildProfile();
  const rows = useTopicRows(subject);
  const practiceStore = useStores().profiles.getPracticeStore(profileId);
  const topicIds = rows.map(({ topic }) => topic.id);
  // A set ends on Today, so without this the child would choose again before every set.
  const recentDifficulty = useStore(practiceStore, ({ sets }) =>
    findRecentDifficulty(sets, topicIds),
  );
  const [chosenDifficulty, setChosenDifficulty] = useState<Difficulty>();
  const initialDifficulty = recentDifficulty ?? defaultDifficulty;
  useOwlSpeech(
    `${t(`subjects.${subject}`)}: ${t(`worlds.${subject}`)}. ${t('child:world.prompt')}`,
  );
  useBackgroundSound();

  function openTopic({ topic, access }: TopicRowData): void {
    if (access === 'playable') {
      const resumableSet = findResumableSet(practiceStore.getState().sets, { topicId: topic.id });
      const difficulty = chosenDifficulty ?? resumableSet?.difficulty ?? initialDifficulty;
      navigation.navigate('Player', { topicId: topic.id, difficulty });
    } else if (access === 'locked') {
      navigation.navigate('Parent', {
        screen: 'Subscription',
        origin: { profileId, reason: access },
      });
    } else {
      navigation.navigate('Parent', {
        screen: 'Downloads',
        params: { grade },
        origin: { profileId, reason: access },
      });
    }
  }

  const introduction = (
    <>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.25}>
        {t(`worlds.${subject}`)}
      </AppText>
      <AppText variant="childDetail" color="textSecondary" style={{ marginBottom: spacing.gap }}>
        {t(`subjectsShort.${subject}`)} · {t('grade', { grade })}
      </AppText>
      <DifficultySelector
        value={chosenDifficulty ?? initialDifficulty}
        onChange={setChosenDifficulty}
      />
    </>
  );

  return (
    <WorldLayout
      subject={subject}
      introduction={introduction}
      rows={rows}
      renderRow={(row) => (
        <TopicRow {...row} difficulty={chosenDifficulty} onPress={() => openTopic(row)} />
      )}
      onBack={navigation.goBack}
    />
  );
}
