import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { adjustSvgColors } from '@/theme/illustrationTone';

interface SvgPictureProps {
  xml: string;
  size: number;
  /** Mutes the colours in calm mode. Exercise pictures keep theirs, since answers depend on them. */
  isDecorative?: boolean;
}

/** A square picture. It is hidden from screen readers, so its parent carries the label. */
export function SvgPicture({ xml, size, isDecorative = false }: SvgPictureProps): ReactElement {
  const { isCalm, isDark } = useTheme();
  const displayedXml =
    isDecorative && isCalm ? adjustSvgColors(xml, { layer: 'figure', isCalm, isDark }) : xml;
  return (
    <View aria-hidden>
      <SvgXml xml={displayedXml} width={size} height={size} />
    </View>
  );
}
