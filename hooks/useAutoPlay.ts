import { useContext, useEffect, useEffectEvent } from 'react';

import { ExerciseAudioContext } from '@/context/ExerciseAudioContext';

import { type AudioCue, useExerciseAudio } from './useExerciseAudio';
import { useIsForeground } from './useIsForeground';
import { useServices } from './useServices';

/**
 * With read-aloud, plays `cues` on mount and whenever `replayKey` changes.
 * Stops all playback, requested or automatic, on unmount and in the background.
 */
export function useAutoPlay(cues: AudioCue[], replayKey = 0): void {
  const { audio } = useServices();
  const { isReadAloud } = useContext(ExerciseAudioContext);
  const { playCues } = useExerciseAudio();
  const isForeground = useIsForeground();

  const startPlayback = useEffectEvent(() => {
    if (isReadAloud && isForeground) playCues(cues);
  });

  useEffect(() => {
    startPlayback();
    return () => audio.stopPlayback();
  }, [audio, replayKey]);

  useEffect(() => {
    if (!isForeground) audio.stopPlayback();
  }, [audio, isForeground]);
}
