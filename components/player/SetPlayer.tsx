import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ExerciseAudioContext } from '@/context/ExerciseAudioContext';
import { PicturesProvider } from '@/context/PicturesContext';
import { shuffleExercise } from '@/domain/answers/shuffleExercise';
import { listItems } from '@/domain/content/exercise';
import type { OutfitId } from '@/domain/outfits';
import { type FlowEvent, isFlowFinished } from '@/domain/sets/exerciseFlow';
import {
  advanceSet,
  applySetEvent,
  type ExerciseSet,
  getCurrentExerciseId,
  getSetStars,
  isSetFinished,
} from '@/domain/sets/exerciseSet';
import { getRoutedExercise } from '@/domain/sets/selectExercises';
import { useCooldown } from '@/hooks/useCooldown';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { TopicContent } from '@/stores/contentStore';

import { omitItemSpeech } from './omitItemSpeech';
import { PlayerHeader } from './PlayerHeader';
import { PlayerThemeProvider } from './PlayerThemeProvider';
import { SetSummary } from './SetSummary';
import { SolutionView } from './SolutionView';
import { TaskView } from './TaskView';

export interface SetPlayerProps {
  set: ExerciseSet;
  content: TopicContent;
  /** Receives the next state, which the player shows once it comes back as `set`. */
  onChangeSet: (set: ExerciseSet) => void;
  /** Called by the close button before the summary. */
  onClose: () => void;
  /** Called when the summary is left. */
  onFinish: () => void;
  /** Ignores help, submit and continue, such as during a save. */
  isBusy?: boolean;
  isReadAloud?: boolean;
  /** The outfit that the summary presents. */
  unlockedOutfitId?: OutfitId;
  /** Shown below the progress bar. */
  banner?: ReactNode;
}

/** The second tap of a double tap must not reach the button that replaces the first one's. */
export const DOUBLE_TAP_INTERVAL_MS = 500;

/** A full screen that plays `set`. It stores nothing and needs no child profile. */
export function SetPlayer({
  set,
  content,
  onChangeSet,
  onClose,
  onFinish,
  isBusy = false,
  isReadAloud = false,
  unlockedOutfitId,
  banner,
}: SetPlayerProps): ReactElement {
  const { audio, createId, getCurrentTime } = useServices();
  const { colors, subjectColors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCoolingDown, startCooldown } = useCooldown(DOUBLE_TAP_INTERVAL_MS);
  const [summarySetId, setSummarySetId] = useState<string | null>(null);
  const { flow, attemptId } = set;
  const { subject } = content.topic;
  const routedExercise = getRoutedExercise(content.exercises, getCurrentExerciseId(set));
  const altRoute = flow.phase === 'altRoute' ? routedExercise.altRoute : null;
  const shuffledExercise = shuffleExercise(altRoute ?? routedExercise.exercise, attemptId);
  // A speaker on only some of the items could point to the answer.
  const isItemSpeechComplete = listItems(shuffledExercise).every(
    ({ audioFile }) => audioFile === undefined || content.getAudioSource(audioFile) !== null,
  );
  const exercise = isItemSpeechComplete ? shuffledExercise : omitItemSpeech(shuffledExercise);
  const isSummaryShown = summarySetId === set.id;
  const isLocked = isBusy || isCoolingDown;

  function handleEvent(event: FlowEvent): void {
    if (isLocked) return;
    startCooldown();
    onChangeSet(applySetEvent(set, event, routedExercise, getCurrentTime()));
  }

  function leaveSolution(): void {
    startCooldown();
    if (isSetFinished(set)) setSummarySetId(set.id);
    else onChangeSet(advanceSet(set, createId()));
  }

  function leavePlayer(): void {
    startCooldown();
    audio.stopPlayback();
    if (isSummaryShown) onFinish();
    else onClose();
  }

  function renderStep(): ReactElement {
    if (isSummaryShown) {
      return (
        <SetSummary
          topic={content.topic}
          starCount={getSetStars(set)}
          unlockedOutfitId={unlockedOutfitId}
          isLocked={isLocked}
          onContinue={leavePlayer}
        />
      );
    }
    const key = `${attemptId}-${exercise.id}`;
    const stepProps = { exercise, flow, subject, isLocked, isFirstOfSet: set.exerciseIndex === 0 };
    return isFlowFinished(flow) ? (
      <SolutionView key={key} {...stepProps} onContinue={leaveSolution} />
    ) : (
      <TaskView key={key} {...stepProps} onEvent={handleEvent} />
    );
  }

  return (
    <PicturesProvider pictures={content.pictures}>
      <ExerciseAudioContext value={{ getAudioSource: content.getAudioSource, isReadAloud }}>
        <View
          style={[styles.player, { paddingTop: insets.top, backgroundColor: colors.background }]}
        >
          <LinearGradient
            colors={[subjectColors[subject].tint, colors.background]}
            style={[styles.sky, { height: insets.top + SKY_HEIGHT }]}
          />
          <PlayerThemeProvider>
            <PlayerHeader set={set} subject={subject} banner={banner} onClose={leavePlayer} />
            {renderStep()}
          </PlayerThemeProvider>
        </View>
      </ExerciseAudioContext>
    </PicturesProvider>
  );
}

const SKY_HEIGHT = 130;

const styles = StyleSheet.create({
  player: { flex: 1 },
  sky: { position: 'absolute', top: 0, left: 0, right: 0 },
});
