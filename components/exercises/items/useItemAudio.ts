import { useContext } from 'react';

import { ExerciseAudioContext } from '@/context/ExerciseAudioContext';
import type { Item } from '@/domain/content/exercise';
import { type AudioCue, useExerciseAudio } from '@/hooks/useExerciseAudio';

interface ItemAudio {
  /** Plays the sound of a tapped item and, with read-aloud, reads it. */
  playItem: (item: Item) => void;
  /** Plays `cues` only with read-aloud. */
  announceCues: (cues: AudioCue[]) => void;
}

export function listItemCues({ listenAudioFile, audioFile }: Item): AudioCue[] {
  return [listenAudioFile, audioFile];
}

export function useItemAudio(): ItemAudio {
  const { isReadAloud } = useContext(ExerciseAudioContext);
  const { playCues } = useExerciseAudio();
  return {
    playItem: (item) => playCues(isReadAloud ? listItemCues(item) : [item.listenAudioFile]),
    announceCues: (cues) => playCues(isReadAloud ? cues : []),
  };
}
