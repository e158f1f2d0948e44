import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/hooks/useTheme';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.sm, marginTop: spacing.xs }}>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      <View style={{ gap: spacing.gap }}>{children}</View>
      {hint !== undefined && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
