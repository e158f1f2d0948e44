import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RichText } from '@/components/exercises/RichText';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { Owl } from '@/components/owl/Owl';
import { SpeechBubble } from '@/components/owl/SpeechBubble';
import type { OwlPose } from '@/components/owl/types';
import type { AudioCue } from '@/hooks/useExerciseAudio';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { FONT_FAMILIES, type Theme } from '@/theme';

interface OwlHintProps {
  title: string;
  intro?: string;
  markup?: string;
  cue: AudioCue;
  /** Without a pose, the bubble stands alone. */
  pose?: OwlPose;
}

export function OwlHint({ title, intro, markup, cue, pose }: OwlHintProps): ReactElement {
  const { t } = useTranslation('player');
  const { colors, scale } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();

  return (
    <View style={styles.hint}>
      {pose && !isNarrow && <Owl pose={pose} size={80 * scale} />}
      <SpeechBubble variant="help" style={styles.bubble}>
        <View style={styles.titleRow}>
          {pose && isNarrow && <Owl pose={pose} size={40 * scale} />}
          <AppText variant="childDetail" color="helpLabel" style={styles.title}>
            {title}
          </AppText>
          <SpeakerButton
            cues={[cue]}
            label={t('audio.text', { text: title })}
            color={colors.helpLabel}
            style={styles.speaker}
          />
        </View>
        {intro !== undefined && <AppText variant="exerciseBold">{intro}</AppText>}
        {markup !== undefined && <RichText markup={markup} />}
      </SpeechBubble>
    </View>
  );
}

const createStyles = ({ colors, scale, spacing }: Theme) =>
  StyleSheet.create({
    hint: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
    bubble: {
      flex: 1,
      paddingHorizontal: 14 * scale,
      paddingVertical: 10 * scale,
      borderWidth: 1,
      borderColor: colors.border,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1, fontFamily: FONT_FAMILIES.andika.bold },
    speaker: { marginVertical: -10 * scale, marginRight: -12 * scale },
  });
