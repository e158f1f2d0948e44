import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useIsDense } from '@/components/exercises/DensityContext';
import { RichText } from '@/components/exercises/RichText';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { FigureView } from '@/components/figures/FigureView';
import type { Exercise } from '@/domain/content/exercise';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Accent, Theme } from '@/theme';

/** A dense layout shows the figure after the steps, so that the steps stay in view. */
export function SolutionPath({
  exercise,
  accent,
}: {
  exercise: Exercise;
  accent: Accent;
}): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const isDense = useIsDense();
  const figure = exercise.solutionFigure && <FigureView figure={exercise.solutionFigure} />;

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="subtitle" style={styles.title}>
          {t('solution.path')}
        </AppText>
        <SpeakerButton
          cues={exercise.solutionAudioFiles}
          label={t('audio.text', { text: t('solution.path') })}
          style={styles.speaker}
        />
      </View>
      {!isDense && figure}
      {exercise.solutionPath.map((markup, index) => (
        <View key={index} style={[styles.step, !isTextLarge && styles.stepRow]}>
          <View style={[styles.number, { backgroundColor: accent.tint }]}>
            <AppText variant="exerciseBold" style={{ color: accent.color }}>
              {index + 1}
            </AppText>
          </View>
          <RichText markup={markup} style={styles.text} />
        </View>
      ))}
      {isDense && figure}
    </Card>
  );
}

const createStyles = ({ radii, scale, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.gap, padding: 14 * scale },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    speaker: { marginVertical: -12 * scale, marginRight: -8 * scale },
    step: { alignItems: 'flex-start' },
    stepRow: { flexDirection: 'row', gap: 10 * scale },
    number: {
      alignItems: 'center',
      minWidth: 30 * scale,
      paddingHorizontal: 9 * scale,
      paddingVertical: 2 * scale,
      borderRadius: radii.round,
    },
    text: { flexShrink: 1, maxWidth: '100%', paddingTop: 2 * scale },
  });
