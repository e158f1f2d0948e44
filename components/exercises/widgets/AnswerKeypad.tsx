import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { applyKey, type KeypadKey } from '@/components/common/keypadInput';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { useIsDense } from '../DensityContext';
import { AnswerButton } from '../items/AnswerButton';

interface AnswerKeypadProps {
  value: string;
  onChange: (value: string) => void;
  hasDecimalComma: boolean;
}

const MAX_INPUT_LENGTH = 8;

/** The dense layout is one row lower. Its digits stand in fives, as in a ten frame. */
const LAYOUTS = {
  regular: {
    keys: ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0', ',', 'backspace'],
    cellWidth: '24.9%',
    cellPadding: 5,
  },
  dense: {
    keys: ['1', '2', '3', '4', '5', 'backspace', '6', '7', '8', '9', '0', ','],
    cellWidth: '16.6%',
    cellPadding: 2,
  },
} as const;

export function AnswerKeypad({
  value,
  onChange,
  hasDecimalComma,
}: AnswerKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { keys, cellWidth, cellPadding } = useIsDense() ? LAYOUTS.dense : LAYOUTS.regular;
  const padding = cellPadding * scale;
  const labels: Partial<Record<KeypadKey, string>> = {
    ',': t('keypad.comma'),
    backspace: t('keypad.backspace'),
  };

  function renderKey(key: KeypadKey): ReactElement {
    return (
      <View
        key={key}
        style={[{ width: cellWidth, padding }, key === 'backspace' && styles.wideCell]}
      >
        <AnswerButton
          aria-label={labels[key] ?? key}
          onPress={() => onChange(applyKey(value, key, MAX_INPUT_LENGTH))}
          style={styles.key}
        >
          {key === 'backspace' ? (
            <Icon name="backspace-outline" size={28 * scale} color={colors.textSecondary} />
          ) : (
            <AppText variant="numeral">{key}</AppText>
          )}
        </AnswerButton>
      </View>
    );
  }

  return (
    <View style={[styles.grid, { margin: -padding }]}>
      {keys.filter((key) => hasDecimalComma || key !== ',').map(renderKey)}
    </View>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
    wideCell: { flexGrow: 1 },
    key: { borderRadius: radii.md, borderWidth: 1 },
  });
