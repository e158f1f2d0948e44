import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { applyKey, type KeypadKey } from '@/components/common/keypadInput';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useTheme } from '@/hooks/useTheme';

import { AnswerButton } from '../items/AnswerButton';

interface TwoRowKeypadProps {
  value: string;
  onChange: (value: string) => void;
  maxLength: number;
  hasDecimalComma: boolean;
}

const UPPER_DIGITS = ['1', '2', '3', '4', '5'] as const;
const LOWER_DIGITS = ['6', '7', '8', '9', '0'] as const;
const KEY_GAP = 4;

/** A keypad that is one row lower than `Keypad`. Its digits stand in fives, as in a ten frame. */
export function TwoRowKeypad({
  value,
  onChange,
  maxLength,
  hasDecimalComma,
}: TwoRowKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  // On a narrow phone, six keys need the gutters to stay wide enough for a finger.
  const marginHorizontal = useIsNarrow() ? KEY_GAP - spacing.gutter : 0;

  function renderKey(key: KeypadKey, label: string): ReactElement {
    return (
      <AnswerButton
        key={key}
        aria-label={label}
        onPress={() => onChange(applyKey(value, key, maxLength))}
        style={styles.key}
      >
        {key === 'backspace' ? (
          <Icon name="backspace-outline" size={28} color={colors.textSecondary} />
        ) : (
          <AppText variant="numeral">{key}</AppText>
        )}
      </AnswerButton>
    );
  }

  return (
    <View style={[styles.rows, { marginHorizontal }]}>
      <View style={styles.row}>
        {UPPER_DIGITS.map((digit) => renderKey(digit, digit))}
        {renderKey('backspace', t('keypad.backspace'))}
      </View>
      <View style={styles.row}>
        {LOWER_DIGITS.map((digit) => renderKey(digit, digit))}
        {hasDecimalComma ? renderKey(',', t('keypad.comma')) : <View style={styles.emptyCell} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 2 * KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: { flex: 1, borderRadius: 14, borderWidth: 1 },
  emptyCell: { flex: 1, padding: 1 },
});
