import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { useIsDense } from '@/components/exercises/DensityContext';
import type { ExerciseFormat } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { type Accent, FONT_FAMILIES, getMaxFontScale, type Theme } from '@/theme';

const FORMAT_ICONS: Record<ExerciseFormat, IconName> = {
  singleChoice: 'radio-button-on',
  multipleChoice: 'checkmark-done',
  listenAndChoose: 'ear-outline',
  trueFalse: 'help-circle-outline',
  numberInput: 'keypad',
  clozeSelect: 'extension-puzzle-outline',
  dragOrder: 'swap-horizontal',
  matchPairs: 'link',
  sorting: 'basket-outline',
  tapImage: 'hand-left-outline',
  sequenceRhythm: 'footsteps-outline',
};

/** Formats whose widget explains itself, so that a dense layout can omit the chip. */
const OBVIOUS_FORMATS: ExerciseFormat[] = [
  'singleChoice',
  'listenAndChoose',
  'trueFalse',
  'numberInput',
  'clozeSelect',
  'tapImage',
  'sequenceRhythm',
];

export function HowToChip({
  format,
  accent,
}: {
  format: ExerciseFormat;
  accent: Accent;
}): ReactElement | null {
  const { t } = useTranslation('player');
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const isDense = useIsDense();
  if (isDense && OBVIOUS_FORMATS.includes(format)) return null;

  return (
    <View style={[styles.chip, isDense && styles.denseChip, { backgroundColor: accent.tint }]}>
      <Icon name={FORMAT_ICONS[format]} size={18 * scale} color={accent.color} />
      <AppText
        variant="childDetail"
        maxFontSizeMultiplier={getMaxFontScale('prompt')}
        style={[styles.label, { color: accent.color }]}
      >
        {t(`howTo.${format}`)}
      </AppText>
    </View>
  );
}

const createStyles = ({ radii, scale }: Theme) =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      alignSelf: 'flex-start',
      gap: 6 * scale,
      maxWidth: '100%',
      paddingHorizontal: 12 * scale,
      paddingVertical: 4 * scale,
      borderRadius: radii.lg,
    },
    denseChip: { paddingVertical: 1 },
    label: { flexShrink: 1, fontFamily: FONT_FAMILIES.andika.bold },
  });
