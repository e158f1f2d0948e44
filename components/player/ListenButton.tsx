import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useExerciseAudio } from '@/hooks/useExerciseAudio';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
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
  const styles = useStyles(createStyles);
  const { canPlayCues, playCues } = useExerciseAudio();
  const isTextLarge = useIsTextLarge();
  if (!canPlayCues([audioFile])) return null;

  return (
    <Touchable
      aria-label={t('audio.listen')}
      onPress={() => playCues([audioFile])}
      style={[styles.button, { backgroundColor: accent.color }]}
    >
      <View style={styles.playSymbol}>
        <Icon name="play" size={30} color={accent.color} />
      </View>
      <AppText variant="prompt" color="onPrimary" style={styles.label}>
        {t('audio.listen')}
      </AppText>
      {!isTextLarge && (
        <View style={styles.waveform}>
          {WAVEFORM_BAR_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height }]} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors, radii, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: 12,
      paddingRight: 24,
      borderRadius: radii.round,
      ...shadows.raised,
    },
    playSymbol: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 60,
      height: 60,
      paddingLeft: 4,
      borderRadius: radii.round,
      backgroundColor: colors.onPrimary,
    },
    label: { flex: 1 },
    waveform: { flexDirection: 'row', alignItems: 'center', gap: 4 },
    bar: { width: 5, borderRadius: radii.round, backgroundColor: colors.onPrimary, opacity: 0.7 },
  });
