import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { AnswerKey } from '@/components/exercises/AnswerKey';
import { useIsDense } from '@/components/exercises/DensityContext';
import { RichText } from '@/components/exercises/RichText';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { FigureView } from '@/components/figures/FigureView';
import type { Exercise, ExerciseFormat } from '@/domain/content/exercise';
import type { AudioCue } from '@/hooks/useExerciseAudio';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface SolvedTaskProps {
  exercise: Exercise;
  cues: AudioCue[];
  /** Follows the task, where both share a pane. */
  solutionPath?: ReactNode;
}

const TALL_KEY_FORMATS: ExerciseFormat[] = ['tapImage', 'matchPairs', 'sorting'];

function renderTaskFigure({ format, figure, solutionFigure }: Exercise): ReactElement | null {
  // The key of a `tapImage` task is its figure.
  if (!figure || format === 'tapImage' || isEqual(figure, solutionFigure)) return null;
  return <FigureView figure={figure} size={figure.type === 'picture' ? 'compact' : 'regular'} />;
}

/** The task with its key. A dense layout moves its tall parts below `solutionPath`. */
export function SolvedTask({ exercise, cues, solutionPath }: SolvedTaskProps): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const isSplit = useIsDense() && solutionPath !== undefined;
  const isKeyMoved = isSplit && TALL_KEY_FORMATS.includes(exercise.format);
  const figure = renderTaskFigure(exercise);
  const isFigureMoved = isSplit && figure !== null && exercise.figure?.type !== 'picture';
  const answerKey = (
    <View style={styles.answerKey}>
      <AppText variant="childDetail" color="textSecondary">
        {t('solution.key')}
      </AppText>
      <AnswerKey exercise={exercise} />
    </View>
  );

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.promptRow}>
          <RichText markup={exercise.prompt} variant="exerciseBold" style={styles.prompt} />
          <SpeakerButton cues={cues} label={t('audio.prompt')} style={styles.speaker} />
        </View>
        {!isFigureMoved && figure}
        {!isKeyMoved && answerKey}
      </Card>
      {solutionPath}
      {(isFigureMoved || isKeyMoved) && (
        <Card style={styles.card}>
          {isFigureMoved && figure}
          {isKeyMoved && answerKey}
        </Card>
      )}
    </>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    card: { gap: 6 * scale, padding: 14 * scale },
    promptRow: { flexDirection: 'row', alignItems: 'flex-start' },
    prompt: { flex: 1 },
    speaker: { marginVertical: -10 * scale, marginRight: -8 * scale },
    answerKey: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 10 * scale,
      rowGap: 4 * scale,
    },
  });
