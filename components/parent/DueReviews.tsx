import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import type { LocalDate } from '@/domain/dates';
import { listDueTopicIds } from '@/domain/plan/candidates';
import type { Progress } from '@/domain/progress/progress';
import { useCatalog } from '@/hooks/useCatalog';

import { SectionCard } from './SectionCard';

const MAX_LISTED_COUNT = 6;

export function DueReviews({
  progress,
  today,
}: {
  progress: Progress;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const { topics } = useCatalog();
  const dueTopics = listDueTopicIds({ progress, today }).flatMap(
    (topicId) => topics.find(({ id }) => id === topicId) ?? [],
  );

  return (
    <SectionCard title={t('reviews.title')}>
      {dueTopics.length === 0 && <AppText color="textSecondary">{t('reviews.none')}</AppText>}
      {dueTopics.slice(0, MAX_LISTED_COUNT).map(({ id, title, subject }) => (
        <View key={id} style={styles.row}>
          <AppText style={styles.title}>{title}</AppText>
          <Badge label={t(`common:subjectsShort.${subject}`)} tone={subject} />
        </View>
      ))}
      {dueTopics.length > MAX_LISTED_COUNT && (
        <AppText variant="detail" color="textSecondary">
          {t('reviews.more', { count: dueTopics.length - MAX_LISTED_COUNT })}
        </AppText>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  title: { flexShrink: 1 },
});
