import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { RowContent } from '@/components/common/RowContent';
import { WorldBanner } from '@/components/worlds/WorldBanner';
import type { Topic } from '@/domain/content/pack';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';

import { TopicTile } from './TopicTile';

interface TopicSummaryProps {
  topic: Topic;
  onPreview: () => void;
}

export function TopicSummary({ topic, onPreview }: TopicSummaryProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { spacing } = useTheme();
  const isWide = useIsWide();
  return (
    <Card style={{ gap: spacing.gap }}>
      {isWide && <WorldBanner subject={topic.subject} height={300} />}
      <RowContent
        leading={<TopicTile topicId={topic.id} size={60} />}
        title={topic.title}
        description={`${t(`common:subjects.${topic.subject}`)} · ${t('common:grade', { grade: topic.grade })}`}
      />
      <AppText variant="detail" color="textSecondary">
        {t('newAssignment.competenceArea', { area: topic.competenceArea })}
      </AppText>
      <Button
        variant="outline"
        size="compact"
        icon="eye-outline"
        label={t('preview.title')}
        onPress={onPreview}
      />
    </Card>
  );
}
