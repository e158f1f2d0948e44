import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  /** A colour value from the theme. Defaults to the text colour. */
  color?: string;
}

/** Hidden from screen readers: the surrounding control carries the label. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.text} />;
}
