import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { useIsDense } from '@/components/exercises/DensityContext';
import { FigureView } from '@/components/figures/FigureView';
import type { Figure } from '@/domain/figures/figure';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

export function FigureCard({
  figure,
  isHelp = false,
}: {
  figure: Figure;
  isHelp?: boolean;
}): ReactElement {
  const styles = useStyles(createStyles);
  const isDense = useIsDense();
  return (
    <Card style={[styles.card, isDense && styles.denseCard, isHelp && styles.help]}>
      <FigureView figure={figure} />
    </Card>
  );
}

const createStyles = ({ colors, isDark, scale }: Theme) =>
  StyleSheet.create({
    // In dark mode, the figure's paper has its own padding.
    card: { padding: (isDark ? 6 : 12) * scale },
    denseCard: { paddingVertical: 6 * scale },
    help: { padding: 8 * scale, borderWidth: 5, borderColor: colors.helpSurface },
  });
