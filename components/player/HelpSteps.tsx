import { type ReactElement, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { describeMarkup } from '@/components/exercises/richTextSpans';
import { ScrollPaneContext } from '@/context/ScrollPaneContext';
import type { Exercise } from '@/domain/content/exercise';
import { useTheme } from '@/hooks/useTheme';

import { FigureCard } from './FigureCard';
import { OwlHint } from './OwlHint';

interface HelpStepsProps {
  exercise: Exercise;
  stepCount: number;
  /** Changes whenever the latest step should be presented again. */
  revision: number;
  /** True when an answer, not the help button, led to the latest step. */
  isAfterAnswer: boolean;
}

/** Must be a direct child of a `ScrollPane`, which then scrolls to the latest step. */
export function HelpSteps({
  exercise,
  stepCount,
  revision,
  isAfterAnswer,
}: HelpStepsProps): ReactElement[] {
  const { t } = useTranslation('player');
  const { isMotionEnabled, spacing } = useTheme();
  const { scrollRef } = useContext(ScrollPaneContext);
  const steps = exercise.helpSteps.slice(0, stepCount);
  const latestStep = steps.at(-1);

  useEffect(() => {
    if (latestStep !== undefined)
      AccessibilityInfo.announceForAccessibility(describeMarkup(latestStep));
  }, [latestStep, revision]);

  function scrollToStep({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef?.current?.scrollTo({
      y: nativeEvent.layout.y - spacing.sm,
      animated: isMotionEnabled,
    });
  }

  return steps.map((markup, index) => {
    const isLatest = index === steps.length - 1;
    const figure = exercise.helpFigures?.[index];
    return (
      <View
        key={isLatest ? `revision-${revision}` : index}
        testID="help-step"
        onLayout={isLatest ? scrollToStep : undefined}
        style={styles.step}
      >
        <OwlHint
          title={t('helpStep', { number: index + 1 })}
          intro={isLatest && isAfterAnswer ? t('tryAgain') : undefined}
          markup={markup}
          cue={exercise.helpAudioFiles[index]}
          pose={isLatest ? 'thinking' : undefined}
        />
        {figure && <FigureCard isHelp figure={figure} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  step: { gap: 6 },
});
