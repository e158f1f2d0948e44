import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import { SolvedTask } from './SolvedTask';
import { usePlayerLayout } from './usePlayerLayout';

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
  const { isSideBySide } = usePlayerLayout();
  const title = t(`solution.${getOutcome(flow)}`);
  const taskCues = [exercise.audioFile, exercise.listenAudioFile];
  const solutionPath = <SolutionPath exercise={exercise} accent={accent} />;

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
          <SolvedTask
            exercise={exercise}
            cues={taskCues}
            solutionPath={isSideBySide ? undefined : solutionPath}
          />
        </>
      }
      secondary={isSideBySide && solutionPath}
      footer={<ContinueButton isDisabled={isLocked} onPress={onContinue} />}
    />
  );
}
