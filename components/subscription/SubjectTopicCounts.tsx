import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { WorldBanner } from '@/components/worlds/WorldBanner';
import { countTopics } from '@/domain/content/topicCounts';
import { SUBJECTS } from '@/domain/subjects';
import { useCatalog } from '@/hooks/useCatalog';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

/** What the full tier adds to each subject, for a tablet. */
export function SubjectTopicCounts(): ReactElement {
  const { t } = useTranslation(['subscription', 'common']);
  const styles = useStyles(createStyles);
  const { topics } = useCatalog();
  return (
    <Grid columnCount={4}>
      {SUBJECTS.map((subject) => (
        <Card key={subject} style={styles.card}>
          <WorldBanner subject={subject} height={90} />
          <AppText variant="bodyBold" style={styles.name}>
            {t(`common:subjectsShort.${subject}`)}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('benefits.subjectTopics', {
              ...countTopics(topics.filter((topic) => topic.subject === subject)),
            })}
          </AppText>
        </Card>
      ))}
    </Grid>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: spacing.gap },
    name: { marginTop: spacing.xs },
  });
