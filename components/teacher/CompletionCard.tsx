import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAssignedTopic } from '@/hooks/useAssignmentLabels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { TopicTile } from './TopicTile';
import { TruncatedList } from '@/components/common/TruncatedList';

interface CompletionRowProps {
  topicId: string;
  percent: number;
  details: string[];
}

interface CompletionCardProps {
  title: string;
  rows: (CompletionRowProps & { id: string })[];
}

export function CompletionCard({ title, rows }: CompletionCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      <TruncatedList
        items={rows}
        renderItems={(visibleRows) =>
          visibleRows.map(({ id, ...row }) => <CompletionRow key={id} {...row} />)
        }
      />
    </Card>
  );
}

function CompletionRow({ topicId, percent, details }: CompletionRowProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { subjectColors } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const topic = useAssignedTopic(topicId);
  const title = topic?.title ?? t('unknownTopic');

  return (
    <View style={styles.row}>
      {!isTextLarge && <TopicTile topicId={topicId} size={48} />}
      <View style={styles.body}>
        <View style={!isTextLarge && styles.row}>
          <AppText variant="bodyBold" style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary">{t('common:percent', { value: percent })}</AppText>
        </View>
        <ProgressBar
          progress={percent / 100}
          label={title}
          color={topic && subjectColors[topic.subject].color}
        />
        <AppText variant="caption" color="textSecondary">
          {details.join(isNarrow ? '\n' : ' · ')}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    body: { flex: 1, gap: spacing.xs },
    title: { flexGrow: 1, flexShrink: 1 },
  });
