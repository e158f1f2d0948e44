import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/common/IconButton';
import { type AudioCue, useExerciseAudio } from '@/hooks/useExerciseAudio';

interface SpeakerButtonProps extends Omit<IconButtonProps, 'icon' | 'onPress'> {
  cues: AudioCue[];
}

/** Renders nothing when none of `cues` is on the device. */
export function SpeakerButton({
  cues,
  variant = 'ghost',
  ...buttonProps
}: SpeakerButtonProps): ReactElement | null {
  const { canPlayCues, playCues } = useExerciseAudio();
  if (!canPlayCues(cues)) return null;
  return (
    <IconButton
      icon="volume-high"
      variant={variant}
      onPress={() => playCues(cues)}
      {...buttonProps}
    />
  );
}
