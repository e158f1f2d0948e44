import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CardGrid } from '@/components/common/CardGrid';
import { RowContent } from '@/components/common/RowContent';
import { Screen } from '@/components/common/Screen';
import { HelpAdvice } from '@/components/parent/HelpAdvice';
import { NoProfileMessage } from '@/components/parent/NoProfileMessage';
import { TopicProgressCard } from '@/components/parent/TopicProgressCard';
import { Avatar } from '@/components/pictures/Avatar';
import { WorldBanner } from '@/components/worlds/WorldBanner';
import { getTopicAccess } from '@/domain/content/topicAccess';
import { formatLocalDate } from '@/domain/dates';
import type { ChildProfile } from '@/domain/profile';
import { getTopicProgress } from '@/domain/progress/progress';
import { listTopicsNeedingHelp } from '@/domain/progress/summary';
import type { Subject } from '@/domain/subjects';
import { useActivePacks } from '@/hooks/useActivePacks';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockValue } from '@/hooks/useClockValue';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useTier } from '@/hooks/useTier';

import type { ParentScreenProps } from '../../navigation/routes';

interface SubjectProgressProps {
  profile: ChildProfile;
  subject: Subject;
}

function SubjectProgress({ profile, subject }: SubjectProgressProps): ReactElement {
  const { t } = useTranslation('progress');
  const formatPseudonym = usePseudonymFormatter();
  const bannerHeight = useSizeByWidth({ narrow: 90, regular: 120, wide: 180 });
  const tier = useTier();
  const activePacks = useActivePacks();
  const progress = useProgress(profile.id);
  const today = useClockValue(formatLocalDate);
  const [practicedTopics, otherTopics] = partition(
    useCatalog().topics.filter((topic) => topic.subject === subject),
    ({ id }) => id in progress.topics,
  );
  const topics = [
    ...practicedTopics,
    ...otherTopics.filter(({ grade }) => grade === profile.grade),
  ];
  const [weakestTopic] = listTopicsNeedingHelp(progress, practicedTopics);

  return (
    <>
      <WorldBanner subject={subject} height={bannerHeight} />
      <RowContent
        leading={<Avatar avatarId={profile.avatarId} size={52} />}
        title={formatPseudonym(profile.pseudonym)}
        description={t('practicedCount', { current: practicedTopics.length, total: topics.length })}
      />
      <AppText variant="detail" color="textSecondary">
        {t('masteryExplanation')}
      </AppText>
      {weakestTopic && <HelpAdvice topic={weakestTopic} />}
      <CardGrid>
        {topics.map((topic) => (
          <TopicProgressCard
            key={topic.id}
            topic={topic}
            access={getTopicAccess(topic, tier, activePacks)}
            progress={getTopicProgress(progress, topic.id)}
            today={today}
          />
        ))}
      </CardGrid>
    </>
  );
}

export function SubjectProgressScreen({
  navigation,
  route,
}: ParentScreenProps<'SubjectProgress'>): ReactElement {
  const { profileId, subject } = route.params;
  const { t } = useTranslation();
  // Another device can delete the profile while this screen is open.
  const profile = useProfiles().find(({ id }) => id === profileId);

  return (
    <Screen isWide title={t(`subjects.${subject}`)} onBack={navigation.goBack}>
      {profile ? <SubjectProgress profile={profile} subject={subject} /> : <NoProfileMessage />}
    </Screen>
  );
}
