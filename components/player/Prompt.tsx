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
import { SIZES } from '@/theme';

import { getPromptVariant } from './getPromptVariant';
import { usePlayerLayout } from './usePlayerLayout';
import { usePromptCues } from './usePromptCues';

const SPEAKER_GAP = 12;

export function Prompt({ exercise }: { exercise: Exercise }): ReactElement {
  const { t } = useTranslation('player');
  const cues = usePromptCues(exercise);
  const { fontScale } = useWindowDimensions();
  const { contentWidth, isShort } = usePlayerLayout();
  const isDense = useIsDense();
  const maxLineCount = isShort || isDense ? 1.8 : 4;
  const speakerSize = isDense ? SIZES.touchTarget : SIZES.control;
  const textWidth = contentWidth - speakerSize - SPEAKER_GAP;
  const text = getDisplayedText(exercise.prompt, fontScale);
  const variant = getPromptVariant(text, { width: textWidth, maxLineCount, fontScale });
  const isBesideSpeaker = getMaxTextWidth(splitWords(text), variant, fontScale) <= textWidth;

  return (
    <View style={isBesideSpeaker && styles.row}>
      <SpeakerButton cues={cues} label={t('audio.prompt')} variant="primary" size={speakerSize} />
      <RichText role="heading" markup={exercise.prompt} variant={variant} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPEAKER_GAP },
  text: { flexShrink: 1 },
});
