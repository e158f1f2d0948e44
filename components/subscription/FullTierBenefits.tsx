import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { RowContent } from '@/components/common/RowContent';
import { SectionCard } from '@/components/parent/SectionCard';
import { countTopics } from '@/domain/content/topicCounts';
import { listProfileGrades } from '@/domain/profile';
import { useCatalog } from '@/hooks/useCatalog';
import { useProfiles } from '@/hooks/useProfiles';
import { useTier } from '@/hooks/useTier';

export function FullTierBenefits(): ReactElement {
  const { t } = useTranslation('subscription');
  const tier = useTier();
  const { topics } = useCatalog();
  const { free, total } = countTopics(topics);
  const gradeLines = listProfileGrades(useProfiles()).map((grade) => {
    const counts = countTopics(topics.filter((topic) => topic.grade === grade));
    return t('benefits.gradeTopics', { grade, ...counts });
  });

  return (
    <SectionCard title={t(`benefits.title.${tier}`)}>
      <RowContent
        icon="library-outline"
        title={t('benefits.topics', { count: total - free })}
        description={gradeLines.join('\n') || undefined}
      />
      <RowContent
        icon="leaf-outline"
        title={t('benefits.noAds')}
        description={t('benefits.noAdsDetail')}
      />
      <AppText variant="detail" color="textSecondary">
        {t('starsNote')}
      </AppText>
    </SectionCard>
  );
}
