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

/**
 * The keys in reading order, by column count. Each `width` is slightly below the exact fraction,
 * so that rounding never wraps a row early.
 */
const LAYOUTS = {
  3: {
    keys: ['1', '2', '3', '4', '5', '6', '7', '8', '9', ',', '0', 'backspace'],
    width: '33.3%',
    padding: 5,
  },
  4: {
    keys: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0', ',', 'backspace'],
    width: '24.9%',
    padding: 5,
  },
  // The digits stand in fives, as in a ten frame.
  6: {
    keys: ['1', '2', '3', '4', '5', 'backspace', '6', '7', '8', '9', '0', ','],
    width: '16.6%',
    padding: 2,
  },
} as const;

interface KeypadProps {
  /** The typed text, such as "12" or "3,5". */
  value: string;
  onChange: (value: string) => void;
  maxLength: number;
  columnCount: keyof typeof LAYOUTS;
  keyHeight?: number;
  hasDecimalComma?: boolean;
  isDisabled?: boolean;
}

export function Keypad({
  value,
  onChange,
  maxLength,
  columnCount,
  keyHeight = SIZES.control,
  hasDecimalComma = false,
  isDisabled = false,
}: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { keys, width, padding } = LAYOUTS[columnCount];
  const cellStyle = { width, padding: padding * scale };
  const labels: Partial<Record<KeypadKey, string>> = {
    ',': t('keypad.comma'),
    backspace: t('keypad.backspace'),
  };

  function renderKey(key: KeypadKey): ReactElement | null {
    if (key === ',' && !hasDecimalComma) {
      // In three columns an empty cell keeps the zero centred.
      return columnCount === 3 ? <View key={key} style={cellStyle} /> : null;
    }
    return (
      <View key={key} style={[cellStyle, key === 'backspace' && styles.wideCell]}>
        <Touchable
          aria-label={labels[key] ?? key}
          disabled={isDisabled}
          onPress={() => onChange(applyKey(value, key, maxLength))}
          style={[styles.key, { minHeight: keyHeight * scale }]}
          pressedStyle={styles.pressedKey}
        >
          {key === 'backspace' ? (
            <Icon name="backspace-outline" size={28 * scale} color={colors.textSecondary} />
          ) : (
            <AppText variant="numeral">{key}</AppText>
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View style={[styles.grid, { margin: -cellStyle.padding }, isDisabled && styles.disabled]}>
      {keys.map(renderKey)}
    </View>
  );
}

const createStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', rowGap: 2 },
    disabled: { opacity: 0.45 },
    wideCell: { flexGrow: 1 },
    key: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 3px 0 ${colors.border}`,
    },
    pressedKey: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
