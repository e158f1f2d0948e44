import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { toPercent } from '@/components/common/progress';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

/** The whole class's accuracy and use of help in a closed assignment. */
export function ClassStatistics({
  statistics,
}: {
  statistics: Schemas['AssignmentStatistics'];
}): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const metrics = [
    { label: t('statistics.correct'), ratio: statistics.correctRatio, color: 'success' },
    { label: t('statistics.helped'), ratio: statistics.helpRatio, color: 'helpLabel' },
  ] as const;

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="subtitle">
          {t('statistics.title')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('statistics.resultCount', { count: statistics.resultCount })}
        </AppText>
      </View>
      <Grid columnCount={isTextLarge ? 1 : 2}>
        {metrics.map(({ label, ratio, color }) => (
          <View key={label} accessible>
            <AppText variant="display" color={color}>
              {t('common:percent', { value: toPercent(ratio) })}
            </AppText>
            <AppText variant="detail" color="textSecondary">
              {label}
            </AppText>
          </View>
        ))}
      </Grid>
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.gap },
  });
