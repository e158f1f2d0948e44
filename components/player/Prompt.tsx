import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsDense } from '@/components/exercises/DensityContext';
import { getMaxTextWidth } from '@/components/exercises/items/cardLayout';
import { RichText } from '@/components/exercises/RichText';
import { getDisplayedText } from '@/components/exercises/richTextSpans';
import { SpeakerButton } from '@/components/exercises/SpeakerButton';
import { splitWords } from '@/components/figures/canvas/textMetrics';
import type { Exercise } from '@/domain/content/exercise';
import { useStyles } from '@/hooks/useStyles';
import { getMaxFontScale, SIZES, type Theme } from '@/theme';

import { getPromptVariant } from './getPromptVariant';
import { usePlayerLayout } from './usePlayerLayout';
import { usePromptCues } from './usePromptCues';

const SPEAKER_GAP = 12;

export function Prompt({ exercise, width }: { exercise: Exercise; width: number }): ReactElement {
  const { t } = useTranslation('player');
  const styles = useStyles(createStyles);
  const cues = usePromptCues(exercise);
  const { fontScale } = useWindowDimensions();
  const { isShort, scale } = usePlayerLayout();
  const isDense = useIsDense();
  const maxLineCount = isShort || isDense ? 1.8 : 4;
  const speakerSize = isDense ? SIZES.touchTarget : SIZES.control;
  const textWidth = width / scale - speakerSize - SPEAKER_GAP;
  const text = getDisplayedText(exercise.prompt, fontScale);
  const variant = getPromptVariant(text, { width: textWidth, maxLineCount, fontScale });
  const words = splitWords(text);
  const isBesideSpeaker = getMaxTextWidth(words, variant, fontScale) <= textWidth;
  // Above this font scale, the longest word would break.
  const fittingFontScale = width / scale / getMaxTextWidth(words, variant, 1);

  return (
    <View style={isBesideSpeaker && styles.row}>
      <SpeakerButton cues={cues} label={t('audio.prompt')} variant="primary" size={speakerSize} />
      <RichText
        role="heading"
        markup={exercise.prompt}
        variant={variant}
        maxFontSizeMultiplier={clamp(fittingFontScale, 1, getMaxFontScale(variant))}
        style={styles.text}
      />
    </View>
  );
}

const createStyles = ({ scale }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPEAKER_GAP * scale },
    text: { flexShrink: 1 },
  });
