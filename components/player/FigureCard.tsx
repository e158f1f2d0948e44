import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { FigureView } from '@/components/figures/FigureView';
import type { Figure } from '@/domain/figures/figure';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { usePlayerLayout } from './usePlayerLayout';

export function FigureCard({
  figure,
  isHelp = false,
}: {
  figure: Figure;
  isHelp?: boolean;
}): ReactElement {
  const styles = useStyles(createStyles);
  const { isShort } = usePlayerLayout();
  return (
    <Card style={[styles.card, isHelp && styles.help]}>
      <FigureView
        figure={figure}
        size={isShort && figure.type === 'picture' ? 'compact' : 'regular'}
      />
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { padding: 12 },
    help: { padding: 8, borderWidth: 5, borderColor: colors.helpSurface },
  });
