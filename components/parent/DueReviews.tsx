import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import type { Progress } from '@/domain/progress/progress';

import { SectionCard } from './SectionCard';
import { useDueTopicSelector } from './useDueTopicSelector';

const INITIAL_ROW_COUNT = 3;

export function DueReviews({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation(['progress', 'common']);
  const selectDueTopics = useDueTopicSelector();
  const [isExpanded, setIsExpanded] = useState(false);
  const dueTopics = selectDueTopics(progress);
  const visibleTopics = isExpanded ? dueTopics : dueTopics.slice(0, INITIAL_ROW_COUNT);

  return (
    <SectionCard title={t('reviews.title')}>
      {dueTopics.length === 0 && <AppText color="textSecondary">{t('reviews.none')}</AppText>}
      {visibleTopics.map(({ id, title, subject }) => (
        <View key={id} testID="due-review" style={styles.row}>
          <AppText style={styles.title}>{title}</AppText>
          <Badge label={t(`common:subjectsShort.${subject}`)} tone={subject} />
        </View>
      ))}
      {visibleTopics.length < dueTopics.length && (
        <Button
          variant="ghost"
          size="compact"
          label={t('reviews.showAll', { total: dueTopics.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  title: { flexShrink: 1 },
});
