import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsDense } from '@/components/exercises/DensityContext';
import { useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Accent, Theme } from '@/theme';

const WAVEFORM_BAR_HEIGHTS = [12, 26, 40, 22, 32, 14];

/** Plays the sound that a task asks about, as often as the child likes. */
export function ListenButton({
  audioFile,
  accent,
}: {
  audioFile: string | undefined;
  accent: Accent;
}): ReactElement | null {
  const { t } = useTranslation('player');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { canPlayCues, playCues } = useExerciseAudio();
  const isTextLarge = useIsTextLarge();
  const isDense = useIsDense();
  if (!canPlayCues([audioFile])) return null;

  return (
    <Touchable
      aria-label={t('audio.listen')}
      onPress={() => playCues([audioFile])}
      style={[styles.button, { backgroundColor: accent.tint, borderColor: accent.color }]}
    >
      <View
        style={[
          styles.playSymbol,
          isDense && styles.densePlaySymbol,
          { backgroundColor: accent.color },
        ]}
      >
        <Icon name="play" size={isDense ? 22 : 30} color={colors.onPrimary} />
      </View>
      <AppText variant="prompt" style={styles.label}>
        {t('audio.listen')}
      </AppText>
      {!isTextLarge && (
        <View style={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height, backgroundColor: accent.color }]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ radii }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: 8,
      paddingRight: 24,
      borderRadius: radii.round,
      borderWidth: 2,
    },
    playSymbol: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 60,
      height: 60,
      paddingLeft: 4,
      borderRadius: radii.round,
    },
    densePlaySymbol: { width: 40, height: 40 },
    label: { flex: 1 },
    waveform: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    bar: { width: 5, borderRadius: radii.round, opacity: 0.6 },
  });
