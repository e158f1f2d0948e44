import { Fragment, type ReactElement } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useTheme } from '@/hooks/useTheme';
import { getMinLineHeight } from '@/theme';

import { splitGapWords } from './gapWords';

interface GapTextProps {
  markup: string;
  fontSize: number;
  /** `textStyle` matches the surrounding text, whose variant is `prompt`. */
  renderGap: (gapIndex: number, textStyle: TextStyle) => ReactElement;
}

/** Text that wraps between words, with a view in each gap. */
export function GapText({ markup, fontSize, renderGap }: GapTextProps): ReactElement {
  const scaledSize = fontSize * useTheme().scale;
  const textStyle = { fontSize: scaledSize, lineHeight: getMinLineHeight(scaledSize) };
  return (
    <View style={styles.lines}>
      {splitGapWords(markup).map((words, lineIndex) => (
        <View key={lineIndex} style={[styles.line, { columnGap: scaledSize * 0.32 }]}>
          {words.map((parts, wordIndex) => (
            <View key={wordIndex} style={styles.word}>
              {parts.map((part, partIndex) =>
                'gapIndex' in part ? (
                  <Fragment key={partIndex}>{renderGap(part.gapIndex, textStyle)}</Fragment>
                ) : (
                  <AppText
                    key={partIndex}
                    variant="prompt"
                    color={part.isBold ? 'primary' : 'text'}
                    style={[styles.text, textStyle]}
                  >
                    {part.text}
                  </AppText>
                ),
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: 6,
  },
  word: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
