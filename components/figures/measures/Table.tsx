import { sum } from 'es-toolkit/math/sum';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { useIsExtraDense } from '@/components/exercises/DensityContext';
import { RichText } from '@/components/exercises/RichText';
import { describeMarkup, getDisplayedText } from '@/components/exercises/richTextSpans';
import { useTheme } from '@/hooks/useTheme';
import { getMinLineHeight } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { STANDARD_WIDTH } from '../canvas/layout';
import { ASKED_VALUE, describeRows, formatCell, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { CELL_PADDING, layOutTable } from './tableLayout';

const MAX_WIDTH = 440;

/** Scrolls sideways when long words or large text make it wider than its parent. */
export function Table({ figure }: FigureProps<'table'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const { fontScale } = useWindowDimensions();
  const { scale } = useTheme();
  const isExtraDense = useIsExtraDense();
  const [availableWidth, setAvailableWidth] = useState(STANDARD_WIDTH);
  const rows = figure.rows.map((row) => row.map(formatCell));
  const displayedRows = rows.map((row) => row.map((markup) => getDisplayedText(markup, fontScale)));
  const { fontSize, columnWidths } = layOutTable(displayedRows, {
    availableWidth,
    maxFontSize: (isCompact ? 15 : 18) * scale,
    fontScale,
  });
  const isScrollable = Math.floor(sum(columnWidths)) > availableWidth;
  const label = joinSentences(
    'Tabelle',
    ...describeRows(
      'Zeile',
      rows.map((row) => row.map(describeMarkup)),
    ),
  );

  return (
    <View style={[styles.table, { maxWidth: MAX_WIDTH * scale }]}>
      <ScrollView
        horizontal
        bounces={false}
        persistentScrollbar
        onLayout={(event) => setAvailableWidth(Math.floor(event.nativeEvent.layout.width))}
      >
        <View accessible role="img" aria-label={label} accessibilityLanguage="de">
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.bodyRow]}
            >
              {columnWidths.map((width, columnIndex) => {
                const markup = row[columnIndex] ?? '';
                const isAsked = markup === ASKED_VALUE;
                return (
                  <View
                    key={columnIndex}
                    style={[
                      styles.cell,
                      isExtraDense && styles.lowCell,
                      { width },
                      columnIndex > 0 && styles.innerCell,
                      isAsked && styles.askedCell,
                    ]}
                  >
                    <RichText
                      markup={markup}
                      variant={rowIndex === 0 || isAsked ? 'exerciseBold' : 'exercise'}
                      align="center"
                      style={[
                        { fontSize, lineHeight: getMinLineHeight(fontSize) },
                        isAsked && styles.askedText,
                      ]}
                    />
                  </View>
                );
              })}
            </View>
          ))}
        </View>
      </ScrollView>
      {isScrollable && (
        <View style={styles.scrollHint}>
          <Icon name="swap-horizontal" color={FIGURE_COLORS.inkSoft} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: FIGURE_COLORS.gridLine,
    backgroundColor: FIGURE_COLORS.white,
  },
  scrollHint: { alignItems: 'center', backgroundColor: FIGURE_COLORS.panel },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: FIGURE_COLORS.header },
  bodyRow: { borderTopWidth: 1, borderColor: FIGURE_COLORS.gridLine },
  cell: {
    minHeight: 30,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 5,
  },
  lowCell: { minHeight: 0, paddingVertical: 1 },
  innerCell: { borderLeftWidth: 1, borderColor: FIGURE_COLORS.gridLine },
  askedCell: { backgroundColor: FIGURE_COLORS.accentTint },
  askedText: { color: FIGURE_COLORS.accent },
});
