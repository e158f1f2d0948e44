import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerWidget } from '@/components/exercises/AnswerWidget';
import { evaluateResponse } from '@/domain/answers/evaluateResponse';
import { createInitialResponse, createRetryResponse } from '@/domain/answers/response';
import type { Exercise } from '@/domain/content/exercise';
import type { ExerciseFlow, FlowEvent } from '@/domain/sets/exerciseFlow';
import type { Subject } from '@/domain/subjects';
import { useAutoPlay } from '@/hooks/useAutoPlay';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useTheme } from '@/hooks/useTheme';

import { AltRouteHint } from './AltRouteHint';
import { FigureCard } from './FigureCard';
import { HelpSteps } from './HelpSteps';
import { HowToChip } from './HowToChip';
import { ListenButton } from './ListenButton';
import { PlayerPanes } from './PlayerPanes';
import { TaskButtons } from './TaskButtons';
import { TaskIntro } from './TaskIntro';
import { usePlayerLayout } from './usePlayerLayout';
import { useTaskCues } from './useTaskCues';

interface TaskViewProps {
  /** The shuffled task or alternative route. Give the view a new `key` when it changes. */
  exercise: Exercise;
  flow: ExerciseFlow;
  subject: Subject;
  isFirstOfSet: boolean;
  isLocked: boolean;
  onEvent: (event: FlowEvent) => void;
}

export function TaskView({
  exercise,
  flow,
  subject,
  isFirstOfSet,
  isLocked,
  onEvent,
}: TaskViewProps): ReactElement {
  const { t } = useTranslation('player');
  const accent = useTheme().subjectColors[subject];
  const { isTablet, isSideBySide, scale, secondaryWidth } = usePlayerLayout();
  const isTextLarge = useIsTextLarge();
  const isAltRoute = flow.phase === 'altRoute';
  const helpStepCount = isAltRoute ? flow.altRouteHelpStepCount : flow.helpStepCount;
  /** Grows with every help step and every wrong answer, even when no new step is left. */
  const revision = helpStepCount + flow.wrongAnswerCount;

  const [response, setResponse] = useState(() => createInitialResponse(exercise));
  const [lastInputRevision, setLastInputRevision] = useState<number | null>(null);
  const [initialRevision] = useState(revision);
  const [lastRetry, setLastRetry] = useState({
    wrongAnswerCount: flow.wrongAnswerCount,
    revision: -1,
  });
  // The response clears only once the wrong answer is in `flow`, so a failed save loses nothing.
  if (flow.wrongAnswerCount !== lastRetry.wrongAnswerCount) {
    setLastRetry({ wrongAnswerCount: flow.wrongAnswerCount, revision });
    setResponse(createRetryResponse(exercise, response));
  }

  const evaluation = evaluateResponse(exercise, response);
  const isAfterAnswer = revision === lastRetry.revision;
  const altRouteCue = isAltRoute ? { text: t('altRoute.intro') } : null;
  const taskCues = [altRouteCue, ...useTaskCues(exercise, isFirstOfSet && !isAltRoute)];
  const helpCues = [
    isAfterAnswer ? { text: t('tryAgain') } : null,
    exercise.helpAudioFiles[helpStepCount - 1],
  ];
  useAutoPlay(revision === initialRevision ? [...taskCues, ...helpCues] : helpCues, revision);

  function changeResponse(nextResponse: typeof response): void {
    setResponse(nextResponse);
    setLastInputRevision(revision);
  }

  // The figure of a `tapImage` task is its answer widget.
  const figure = exercise.format === 'tapImage' ? undefined : exercise.figure;
  const isOwlInHint = isAltRoute || helpStepCount > 0;
  const isOwlInIntro = isTablet && !figure && !isOwlInHint;
  const howToChip = <HowToChip format={exercise.format} accent={accent} />;

  return (
    <PlayerPanes
      testID={`exercise-${exercise.id}`}
      subject={subject}
      isSecondaryPinned={exercise.format === 'numberInput' && !isTextLarge}
      // Shrinking during an answer would move the controls under the finger.
      canShrink={lastInputRevision !== revision}
      // Sorted cards add height, which would move centred baskets.
      isCentered={exercise.format !== 'sorting'}
      hasWaitingOwl={!isOwlInIntro && !isOwlInHint}
      primary={
        <>
          {isAltRoute && <AltRouteHint />}
          <TaskIntro exercise={exercise} hasOwl={isOwlInIntro}>
            <ListenButton audioFile={exercise.listenAudioFile} accent={accent} />
          </TaskIntro>
          {!isSideBySide && howToChip}
          {figure && <FigureCard figure={figure} />}
          <HelpSteps
            exercise={exercise}
            stepCount={helpStepCount}
            revision={revision}
            isAfterAnswer={isAfterAnswer}
          />
        </>
      }
      secondary={
        <>
          {isSideBySide && howToChip}
          <AnswerWidget
            key={flow.wrongAnswerCount}
            exercise={exercise}
            response={response}
            onChange={changeResponse}
            width={secondaryWidth / scale}
            accent={accent}
          />
        </>
      }
      footer={
        <TaskButtons
          isLocked={isLocked}
          onHelp={helpStepCount < exercise.helpSteps.length ? () => onEvent('helpRequested') : null}
          onSubmit={evaluation === 'incomplete' ? null : () => onEvent(evaluation)}
        />
      }
    />
  );
}
