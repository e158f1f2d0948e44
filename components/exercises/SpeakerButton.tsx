import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/common/IconButton';
import { type AudioCue, useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useTheme } from '@/hooks/useTheme';
import { SIZES } from '@/theme';

interface SpeakerButtonProps extends Omit<IconButtonProps, 'icon' | 'onPress'> {
  cues: AudioCue[];
}

/** Renders nothing when none of `cues` is on the device. */
export function SpeakerButton({
  cues,
  variant = 'ghost',
  size = SIZES.touchTarget,
  ...buttonProps
}: SpeakerButtonProps): ReactElement | null {
  const { scale } = useTheme();
  const { canPlayCues, playCues } = useExerciseAudio();
  if (!canPlayCues(cues)) return null;
  return (
    <IconButton
      icon="volume-high"
      variant={variant}
      size={size * scale}
      onPress={() => playCues(cues)}
      {...buttonProps}
    />
  );
}
