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
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const { canPlayCues, playCues } = useExerciseAudio();
  const isTextLarge = useIsTextLarge();
  const isDense = useIsDense();
  if (!canPlayCues([audioFile])) return null;

  return (
    <Touchable
      aria-label={t('audio.listen')}
      onPress={() => playCues([audioFile])}
      style={[
        styles.button,
        isDense && styles.denseButton,
        { backgroundColor: accent.tint, borderColor: accent.color },
      ]}
    >
      <View
        style={[
          styles.playSymbol,
          isDense && styles.densePlaySymbol,
          { backgroundColor: accent.color },
        ]}
      >
        <Icon name="play" size={(isDense ? 22 : 30) * scale} color={colors.onPrimary} />
      </View>
      <AppText variant="prompt" style={styles.label}>
        {t('audio.listen')}
      </AppText>
      {!isTextLarge && (
        <View style={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height) => (
            <View
              key={height}
              style={[styles.bar, { height: height * scale, backgroundColor: accent.color }]}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ radii, scale }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14 * scale,
      padding: 8 * scale,
      paddingRight: 24 * scale,
      borderRadius: radii.round,
      borderWidth: 2,
    },
    denseButton: { padding: 4 * scale },
    playSymbol: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 60 * scale,
      height: 60 * scale,
      paddingLeft: 4 * scale,
      borderRadius: radii.round,
    },
    densePlaySymbol: { width: 40 * scale, height: 40 * scale },
    label: { flex: 1 },
    waveform: { flexDirection: 'row', alignItems: 'center', gap: 4 * scale },
    bar: { width: 5 * scale, borderRadius: radii.round, opacity: 0.6 },
  });
