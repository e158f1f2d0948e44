import type { IllustrationPalette } from '@/theme/illustrationColors';

export type OwlPose = 'idle' | 'waving' | 'thinking' | 'happy' | 'sleeping';

export interface OwlPartProps {
  palette: IllustrationPalette;
}

export interface PosedOwlPartProps extends OwlPartProps {
  pose: OwlPose;
}
