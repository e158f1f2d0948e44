import { compact } from 'es-toolkit/array/compact';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseAudioContext } from '@/context/ExerciseAudioContext';
import type { Language } from '@/locales/i18n';
import type { Clip } from '@/services/audio/audioOutput';

import { useServices } from './useServices';

/** The name of a pack's audio file, or a fixed line for the device voice. */
export type AudioCue = string | { text: string } | null | undefined;

interface ExerciseAudio {
  canPlayCues(cues: AudioCue[]): boolean;
  /** Replaces what is playing, unless none of `cues` is on the device. */
  playCues(cues: AudioCue[]): void;
}

export function useExerciseAudio(): ExerciseAudio {
  const { audio } = useServices();
  const { getAudioSource } = useContext(ExerciseAudioContext);
  const language = useTranslation().i18n.language as Language;

  function resolveClips(cues: AudioCue[]): Clip[] {
    return compact(cues)
      .map((cue) => (typeof cue === 'string' ? getAudioSource(cue) : { ...cue, language }))
      .filter((clip) => clip !== null);
  }

  return {
    canPlayCues: (cues) => resolveClips(cues).length > 0,
    playCues(cues) {
      const clips = resolveClips(cues);
      if (clips.length > 0) void audio.playClips(clips);
    },
  };
}
