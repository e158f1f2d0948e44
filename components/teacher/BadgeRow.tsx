import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function BadgeRow({ children }: { children: ReactNode }): ReactElement {
  const { spacing } = useTheme();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm }}>{children}</View>
  );
}
