import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

interface SectionCardProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SectionCard({ title, detail, style, children }: SectionCardProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && <AppText color="textSecondary">{detail}</AppText>}
      </View>
      {children}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    title: { flexShrink: 1 },
  });
