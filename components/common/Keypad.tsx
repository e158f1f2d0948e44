import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { SIZES, type Theme } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { applyKey, type KeypadKey } from './keypadInput';
import { Touchable } from './Touchable';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'] as const;

/** Slightly below the exact fraction, so that rounding never wraps a row early. */
const CELL_WIDTHS = { 3: '33.33%', 4: '24.99%' } as const;

type ColumnCount = keyof typeof CELL_WIDTHS;

interface KeypadProps {
  /** The typed text, such as "12" or "3,5". */
  value: string;
  onChange: (value: string) => void;
  maxLength?: number;
  columnCount?: ColumnCount;
  hasDecimalComma?: boolean;
  isDisabled?: boolean;
}

export function Keypad({
  value,
  onChange,
  maxLength = 7,
  columnCount = 3,
  hasDecimalComma = false,
  isDisabled = false,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const labels: Partial<Record<KeypadKey, string>> = {
    ',': t('keypad.comma'),
    backspace: t('keypad.backspace'),
  };

  return (
    <View style={[styles.grid, isDisabled && styles.disabled]}>
      {listCells(columnCount, hasDecimalComma).map((key) => (
        <View
          key={key ?? 'empty'}
          style={[
            styles.cell,
            { width: CELL_WIDTHS[columnCount] },
            key === 'backspace' && styles.lastCell,
          ]}
        >
          {key !== null && (
            <Touchable
              aria-label={labels[key] ?? key}
              disabled={isDisabled}
              onPress={() => onChange(applyKey(value, key, maxLength))}
              style={styles.key}
              pressedStyle={styles.pressedKey}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={28} color={colors.textSecondary} />
              ) : (
                <AppText variant="numeral">{key}</AppText>
              )}
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

/** Lists the keys in reading order. `null` is an empty cell. */
function listCells(columnCount: ColumnCount, hasDecimalComma: boolean): (KeypadKey | null)[] {
  if (columnCount === 3) {
    return [...NONZERO_DIGITS, hasDecimalComma ? ',' : null, '0', 'backspace'];
  }
  return hasDecimalComma
    ? [...NONZERO_DIGITS, '0', ',', 'backspace']
    : [...NONZERO_DIGITS, '0', 'backspace'];
}

const KEY_GAP = 10;

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', margin: -KEY_GAP / 2 },
    disabled: { opacity: 0.45 },
    cell: { padding: KEY_GAP / 2 },
    lastCell: { flexGrow: 1 },
    key: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: SIZES.control,
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 3px 0 ${colors.border}`,
    },
    pressedKey: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
