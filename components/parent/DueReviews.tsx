import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { TruncatedList } from '@/components/common/TruncatedList';
import { TopicTile } from '@/components/teacher/TopicTile';
import type { Progress } from '@/domain/progress/progress';
import { useIsNarrow } from '@/hooks/useIsNarrow';

import { SectionCard } from './SectionCard';
import { useDueTopicSelector } from './useDueTopicSelector';

const INITIAL_ROW_COUNT = 3;

export function DueReviews({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const isNarrow = useIsNarrow();
  const selectDueTopics = useDueTopicSelector();
  const dueTopics = selectDueTopics(progress);

  return (
    <SectionCard title={t('reviews.title')}>
      {dueTopics.length === 0 && <AppText color="textSecondary">{t('reviews.none')}</AppText>}
      <TruncatedList
        items={dueTopics}
        initialCount={INITIAL_ROW_COUNT}
        renderItems={(topics) =>
          topics.map(({ id, title, subject }) => (
            <View key={id} testID="due-review" style={[styles.row, isNarrow && styles.wrappingRow]}>
              {!isNarrow && <TopicTile topicId={id} size={36} />}
              <AppText style={styles.title}>{title}</AppText>
              <Badge
                label={t(`common:subjectsShort.${subject}`)}
                tone={subject}
                style={styles.badge}
              />
            </View>
          ))
        }
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: 10 },
  wrappingRow: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  badge: { alignSelf: 'center' },
});
