import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemeContext } from '@/context/ThemeContext';
import type { Figure } from '@/domain/figures/figure';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { createTheme, type Theme } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';
import { scaleTheme } from '@/theme/scaleTheme';

import { FigureContext, type FigureOptions } from './FigureContext';
import { renderFigure } from './registry';

interface FigurePaperProps extends FigureOptions {
  figure: Figure;
}

/** Renders `figure` in the light theme, in dark mode on a light background. */
export function FigurePaper({ figure, isCompact, selection }: FigurePaperProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isDark, isCalm, isMotionEnabled, scale } = useTheme();
  const lightTheme = useMemo(
    () =>
      scaleTheme(createTheme({ isDark: false, isCalm, isMotionReduced: !isMotionEnabled }), scale),
    [isCalm, isMotionEnabled, scale],
  );

  return (
    <View
      style={[styles.container, isDark && styles.paper, isDark && isCompact && styles.compactPaper]}
    >
      <ThemeContext value={lightTheme}>
        <FigureContext value={{ isCompact, selection }}>
          {renderFigure(figure.type, figure)}
        </FigureContext>
      </ThemeContext>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { width: '100%' },
    paper: { backgroundColor: FIGURE_COLORS.paper, borderRadius: radii.md, padding: spacing.sm },
    compactPaper: { borderRadius: radii.sm, padding: spacing.xs },
  });
