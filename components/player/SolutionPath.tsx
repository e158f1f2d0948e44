import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { RichText } from '@/components/exercises/RichText';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { FigureView } from '@/components/figures/FigureView';
import type { Exercise } from '@/domain/content/exercise';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Accent, Theme } from '@/theme';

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
      {exercise.solutionFigure && <FigureView figure={exercise.solutionFigure} />}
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
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.gap, padding: 14 },
    titleRow: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
    speaker: { marginVertical: -12, marginRight: -8 },
    step: { alignItems: 'flex-start' },
    stepRow: { flexDirection: 'row', gap: 10 },
    number: {
      alignItems: 'center',
      minWidth: 30,
      paddingHorizontal: 9,
      paddingVertical: 2,
      borderRadius: radii.round,
    },
    text: { flexShrink: 1, maxWidth: '100%', paddingTop: 2 },
  });
