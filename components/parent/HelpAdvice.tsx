import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { OwlBanner } from '@/components/owl/OwlBanner';
import type { Topic } from '@/domain/content/pack';

import { SectionCard } from './SectionCard';

/** Suggests something to try at home. `topic` is the weakest one, if any needs help. */
export function HelpAdvice({ topic }: { topic: Topic | undefined }): ReactElement {
  const { t } = useTranslation('progress');
  return (
    <SectionCard title={t('advice.title')}>
      <AppText color="textSecondary">
        {topic ? t('advice.introduction', { title: topic.title }) : t('advice.none')}
      </AppText>
      {topic && (
        <OwlBanner pose="thinking" title={t('advice.tip')} message={t(`advice.${topic.subject}`)} />
      )}
    </SectionCard>
  );
}
