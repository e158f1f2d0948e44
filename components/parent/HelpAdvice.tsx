import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SubjectIcon } from '@/components/pictures/SubjectIcon';
import type { Progress } from '@/domain/progress/progress';
import { listTopicsNeedingHelp } from '@/domain/progress/summary';
import { useCatalog } from '@/hooks/useCatalog';

import { SectionCard } from './SectionCard';

const MAX_LISTED_COUNT = 3;

/** Names the weakest topic of up to three subjects, each with something to try at home. */
export function HelpAdvice({ progress }: { progress: Progress }): ReactElement {
  const { t } = useTranslation('progress');
  const topics = listTopicsNeedingHelp(progress, useCatalog().topics)
    .filter(
      (topic, _, candidates) =>
        topic === candidates.find(({ subject }) => subject === topic.subject),
    )
    .slice(0, MAX_LISTED_COUNT);

  return (
    <SectionCard title={t('advice.title')}>
      <AppText color="textSecondary">
        {t(topics.length > 0 ? 'advice.introduction' : 'advice.none')}
      </AppText>
      {topics.map(({ id, subject, title }) => (
        <View key={id} style={styles.row}>
          <SubjectIcon subject={subject} size={42} />
          <View style={styles.text}>
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="detail" color="textSecondary">
              {t(`advice.${subject}`)}
            </AppText>
          </View>
        </View>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
