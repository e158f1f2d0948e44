import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { AnswerKey } from '@/components/exercises/AnswerKey';
import { RichText } from '@/components/exercises/RichText';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { FigureView } from '@/components/figures/FigureView';
import type { Exercise } from '@/domain/content/exercise';
import { getEarnedStars } from '@/domain/progress/attempt';
import { type ExerciseFlow, getAttemptResult } from '@/domain/sets/exerciseFlow';
import type { Subject } from '@/domain/subjects';
import { useAutoPlay } from '@/hooks/useAutoPlay';
import { useTheme } from '@/hooks/useTheme';

import { ContinueButton } from './ContinueButton';
import { PlayerPanes } from './PlayerPanes';
import { SolutionHeader } from './SolutionHeader';
import { SolutionPath } from './SolutionPath';

interface SolutionViewProps {
  /** The original task, also after its alternative route. */
  exercise: Exercise;
  flow: ExerciseFlow;
  subject: Subject;
  isFirstOfSet: boolean;
  isLocked: boolean;
  onContinue: () => void;
}

function getOutcome({
  phase,
  usedAltRoute,
}: ExerciseFlow): 'explained' | 'solvedByAltRoute' | 'solved' {
  if (phase === 'explained') return 'explained';
  return usedAltRoute ? 'solvedByAltRoute' : 'solved';
}

export function SolutionView({
  exercise,
  flow,
  subject,
  isFirstOfSet,
  isLocked,
  onContinue,
}: SolutionViewProps): ReactElement {
  const { t } = useTranslation('player');
  const accent = useTheme().subjectColors[subject];
  const title = t(`solution.${getOutcome(flow)}`);
  const taskCues = [exercise.audioFile, exercise.listenAudioFile];
  // The key of a `tapImage` task is its figure.
  const isFigureRepeated =
    exercise.format === 'tapImage' || isEqual(exercise.figure, exercise.solutionFigure);
  const figure = isFigureRepeated ? undefined : exercise.figure;

  // After an alternative route, the child needs to hear which task the solution is about.
  useAutoPlay([
    { text: title },
    ...(flow.usedAltRoute ? taskCues : []),
    ...exercise.solutionAudioFiles,
    isFirstOfSet ? { text: t('spoken.continue') } : null,
  ]);

  return (
    <PlayerPanes
      testID={`solution-${exercise.id}`}
      subject={subject}
      primary={
        <>
          <SolutionHeader title={title} starCount={getEarnedStars(getAttemptResult(flow))} />
          <Card style={styles.task}>
            <View style={styles.promptRow}>
              <RichText markup={exercise.prompt} variant="exerciseBold" style={styles.prompt} />
              <SpeakerButton cues={taskCues} label={t('audio.prompt')} style={styles.speaker} />
            </View>
            {figure && (
              <FigureView
                figure={figure}
                size={figure.type === 'picture' ? 'compact' : 'regular'}
              />
            )}
            <AppText variant="childDetail" color="textSecondary">
              {t('solution.key')}
            </AppText>
            <AnswerKey exercise={exercise} />
          </Card>
        </>
      }
      secondary={<SolutionPath exercise={exercise} accent={accent} />}
      footer={<ContinueButton isDisabled={isLocked} onPress={onContinue} />}
    />
  );
}

const styles = StyleSheet.create({
  task: { gap: 6, padding: 14 },
  promptRow: { flexDirection: 'row', alignItems: 'flex-start' },
  prompt: { flex: 1 },
  speaker: { marginVertical: -10, marginRight: -8 },
});
