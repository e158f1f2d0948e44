import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassAssignment } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { Notice } from '@/components/common/Notice';
import { toPercent } from '@/components/common/progress';
import { MIN_STATISTICS_RESULT_COUNT } from '@/domain/classes/schoolClass';
import { useColumnCount } from '@/hooks/useColumnCount';

import { MostHelpedExercises } from './MostHelpedExercises';
import { Section } from './Section';

interface ClassStatisticsProps {
  assignment: ClassAssignment;
  onOpenExercise: (exerciseId: string) => void;
}

/** The class's accuracy and use of help, or the reason why there are no figures. */
export function ClassStatistics({
  assignment,
  onOpenExercise,
}: ClassStatisticsProps): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const columnCount = useColumnCount(150, [1, 2]);
  const { state, statistics } = assignment;

  if (state === 'open') {
    return <Notice message={t('statistics.pending', { min: MIN_STATISTICS_RESULT_COUNT })} />;
  }
  if (statistics === null) {
    return (
      <Notice
        title={t('statistics.unavailableTitle')}
        message={t('statistics.unavailable', { min: MIN_STATISTICS_RESULT_COUNT })}
      />
    );
  }

  const metrics = [
    { label: t('statistics.correct'), ratio: statistics.correctRatio, color: 'success' },
    { label: t('statistics.helped'), ratio: statistics.helpRatio, color: 'helpLabel' },
  ] as const;
  return (
    <>
      <Section
        title={t('statistics.title')}
        hint={t('statistics.resultCount', { count: statistics.resultCount })}
      >
        <Grid columnCount={columnCount}>
          {metrics.map(({ label, ratio, color }) => (
            <Card key={label} accessible style={styles.metric}>
              <AppText variant="display" color={color}>
                {t('common:percent', { value: toPercent(ratio) })}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {label}
              </AppText>
            </Card>
          ))}
        </Grid>
      </Section>
      {statistics.mostHelpedExercises.length === 0 ? (
        <Notice variant="success" message={t('statistics.noneHelped')} />
      ) : (
        <MostHelpedExercises
          topicId={assignment.topicId}
          statistics={statistics.mostHelpedExercises}
          onOpenExercise={onOpenExercise}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1 },
});
