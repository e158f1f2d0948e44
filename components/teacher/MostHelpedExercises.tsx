import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CardGrid } from '@/components/common/CardGrid';
import { Notice } from '@/components/common/Notice';
import { QueryView } from '@/components/common/QueryView';
import { AnswerKey } from '@/components/exercises/AnswerKey';
import { RichText } from '@/components/exercises/RichText';
import { describeMarkup } from '@/components/exercises/richTextSpans';
import { FigureView } from '@/components/figures/FigureView';
import { PicturesProvider } from '@/context/PicturesContext';
import type { Exercise } from '@/domain/content/exercise';
import { usePreviewTopicQuery } from '@/hooks/usePreviewTopicQuery';
import { useTheme } from '@/hooks/useTheme';

import { Section } from './Section';

interface MostHelpedExercisesProps {
  topicId: string;
  statistics: Schemas['ExerciseStatistics'][];
  onOpenExercise: (exerciseId: string) => void;
}

export function MostHelpedExercises(props: MostHelpedExercisesProps): ReactElement {
  const { t } = useTranslation('teacher');
  if (props.statistics.length === 0) {
    return <Notice variant="success" message={t('statistics.noneHelped')} />;
  }
  return (
    <Section title={t('statistics.mostHelped')}>
      <ExerciseCards {...props} />
    </Section>
  );
}

/** Downloads the topic when it mounts. */
function ExerciseCards({
  topicId,
  statistics,
  onOpenExercise,
}: MostHelpedExercisesProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { spacing } = useTheme();
  const query = usePreviewTopicQuery(topicId);

  return (
    <QueryView query={query}>
      {({ exercises, pictures }) => (
        <PicturesProvider pictures={pictures}>
          <CardGrid>
            {statistics.map(({ exerciseId, helpCount, attemptCount }) => {
              const exercise = exercises.find(({ id }) => id === exerciseId);
              return (
                <Card key={exerciseId} style={{ flexGrow: 1, gap: spacing.gap }}>
                  <Badge
                    icon="bulb"
                    tone="help"
                    label={t('statistics.helpCount', { helpCount, attemptCount })}
                  />
                  {exercise ? (
                    <SolvedExercise exercise={exercise} onOpen={() => onOpenExercise(exerciseId)} />
                  ) : (
                    <AppText color="textSecondary">{t('statistics.missingExercise')}</AppText>
                  )}
                </Card>
              );
            })}
          </CardGrid>
        </PicturesProvider>
      )}
    </QueryView>
  );
}

function SolvedExercise({
  exercise,
  onOpen,
}: {
  exercise: Exercise;
  onOpen: () => void;
}): ReactElement {
  const { t } = useTranslation(['teacher', 'player']);
  // The answer key of a `tapImage` exercise draws its figure.
  const figure = exercise.format === 'tapImage' ? undefined : exercise.figure;
  return (
    <>
      <RichText markup={exercise.prompt} variant="exerciseBold" />
      {figure && <FigureView figure={figure} />}
      <View style={styles.answerKey}>
        <AppText variant="captionBold" color="textSecondary">
          {t('player:solution.key')}
        </AppText>
        <AnswerKey exercise={exercise} />
      </View>
      <Button
        variant="outline"
        size="compact"
        icon="play-circle-outline"
        label={t('statistics.tryExercise')}
        accessibilityLabel={`${t('statistics.tryExercise')}: ${describeMarkup(exercise.prompt)}`}
        onPress={onOpen}
        style={styles.tryButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  answerKey: { gap: 4 },
  tryButton: { marginTop: 'auto' },
});
