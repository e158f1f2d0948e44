import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Keypad } from '@/components/common/Keypad';
import { groupDigits } from '@/domain/groupDigits';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { useIsDense, useIsExtraDense } from '../DensityContext';
import { GAP_INSET, getGapFontSize } from '../gaps/gapFontSize';
import { GapText } from '../gaps/GapText';
import type { WidgetProps } from '../types';

const CARD_PADDING = 10;
const MAX_INPUT_LENGTH = 8;

export function NumberInput({
  exercise,
  response,
  onChange,
  width,
}: WidgetProps<'numberInput'>): ReactElement {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isDense = useIsDense();
  const isExtraDense = useIsExtraDense();
  const typedText = groupDigits(response);
  // The field starts two digits wide, whatever the length of the answer.
  const fontSize = getGapFontSize(exercise.equation, {
    width: width - 2 * CARD_PADDING,
    fontScale,
    isDense,
    gapTexts: [typedText.padEnd(2, '0')],
  });

  return (
    <View style={isDense ? styles.denseWidget : styles.widget}>
      <Card style={[styles.card, isDense && styles.denseCard]}>
        <GapText
          markup={exercise.equation}
          fontSize={fontSize}
          renderGap={(_, textStyle) => (
            <View
              accessible
              role="status"
              aria-live="polite"
              aria-label={t('numberInput.field', { value: response })}
              style={[
                styles.field,
                { minWidth: Math.max(SIZES.control, fontSize * 1.24 + GAP_INSET) * scale },
              ]}
            >
              <AppText variant="prompt" style={textStyle}>
                {/* A no-break space keeps the height of the empty field. */}
                {typedText || '\u00A0'}
              </AppText>
            </View>
          )}
        />
      </Card>
      <Keypad
        value={response}
        onChange={onChange}
        maxLength={MAX_INPUT_LENGTH}
        columnCount={isDense ? 6 : 4}
        keyHeight={isExtraDense ? SIZES.touchTarget : SIZES.control}
        hasDecimalComma={exercise.hasDecimalKey}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    widget: { gap: spacing.gap },
    card: { padding: CARD_PADDING * scale },
    denseWidget: { gap: spacing.sm },
    denseCard: { paddingVertical: spacing.xs },
    field: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.touchTarget * scale,
      paddingHorizontal: 8 * scale,
      borderRadius: radii.md,
      borderWidth: 3,
      borderColor: colors.primary,
      backgroundColor: colors.primaryTint,
    },
  });
