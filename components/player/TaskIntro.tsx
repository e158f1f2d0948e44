import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsDense } from '@/components/exercises/DensityContext';
import { Owl } from '@/components/owl/Owl';
import { SpeechBubble } from '@/components/owl/SpeechBubble';
import type { Exercise } from '@/domain/content/exercise';
import { useTheme } from '@/hooks/useTheme';

import { Prompt } from './Prompt';
import { usePlayerLayout } from './usePlayerLayout';

interface TaskIntroProps {
  exercise: Exercise;
  hasOwl: boolean;
  /** Follows the prompt. */
  children: ReactNode;
}

const OWL_SIZES = { belowBubble: 190, besideBubble: 110 };

/** The prompt, in the owl's speech bubble if `hasOwl` is true and the layout is not dense. */
export function TaskIntro({ exercise, hasOwl, children }: TaskIntroProps): ReactElement {
  const { spacing } = useTheme();
  const { isSideBySide, primaryWidth, scale } = usePlayerLayout();
  const isDense = useIsDense();
  if (!hasOwl || isDense) {
    return (
      <>
        <Prompt exercise={exercise} width={primaryWidth} />
        {children}
      </>
    );
  }

  const owlSize = (isSideBySide ? OWL_SIZES.belowBubble : OWL_SIZES.besideBubble) * scale;
  const bubbleWidth = isSideBySide ? primaryWidth : primaryWidth - owlSize;
  return (
    <View style={!isSideBySide && styles.row}>
      <SpeechBubble
        testID="prompt-bubble"
        style={{ width: bubbleWidth, gap: spacing.gap, paddingHorizontal: spacing.gap }}
      >
        <Prompt exercise={exercise} width={bubbleWidth - 2 * spacing.gap} />
        {children}
      </SpeechBubble>
      <Owl pose="idle" size={owlSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
});
