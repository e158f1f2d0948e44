import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CardGrid } from '@/components/common/CardGrid';
import { Screen } from '@/components/common/Screen';
import { TopicProgressCard } from '@/components/parent/TopicProgressCard';
import { WorldBanner } from '@/components/worlds/WorldBanner';
import { formatLocalDate } from '@/domain/dates';
import { getTopicProgress } from '@/domain/progress/progress';
import { useCatalog } from '@/hooks/useCatalog';
import { useClockValue } from '@/hooks/useClockValue';
import { useProfiles } from '@/hooks/useProfiles';
import { useProgress } from '@/hooks/useProgress';

import type { ParentScreenProps } from '../../navigation/routes';

export function SubjectProgressScreen({
  navigation,
  route,
}: ParentScreenProps<'SubjectProgress'>): ReactElement {
  const { profileId, subject } = route.params;
  const { t } = useTranslation(['progress', 'common']);
  const grade = useProfiles().find(({ id }) => id === profileId)?.grade;
  const progress = useProgress(profileId);
  const today = useClockValue(formatLocalDate);
  const topics = useCatalog().topics.filter(
    (topic) => topic.subject === subject && (topic.grade === grade || topic.id in progress.topics),
  );

  return (
    <Screen isWide title={t(`common:subjects.${subject}`)} onBack={navigation.goBack}>
      <WorldBanner subject={subject} height={120} />
      <AppText variant="detail" color="textSecondary">
        {t('masteryExplanation')}
      </AppText>
      <CardGrid>
        {topics.map((topic) => (
          <TopicProgressCard
            key={topic.id}
            topic={topic}
            progress={getTopicProgress(progress, topic.id)}
            today={today}
          />
        ))}
      </CardGrid>
    </Screen>
  );
}
