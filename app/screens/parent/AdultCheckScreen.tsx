import { toCardinal as toGermanWords } from 'n2words/de-DE';
import { toCardinal as toEnglishWords } from 'n2words/en-GB';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Keypad } from '@/components/common/Keypad';
import { Message } from '@/components/common/Message';
import { NumberDisplay } from '@/components/common/NumberDisplay';
import { Screen } from '@/components/common/Screen';
import { showSaveError } from '@/components/common/showSaveError';
import { WholeWordText } from '@/components/common/WholeWordText';
import { createAdultQuestion, getRemainingLockSeconds } from '@/domain/adultCheck';
import { createRandom } from '@/domain/random';
import { useClockValue } from '@/hooks/useClockValue';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import { useStores } from '@/hooks/useStores';
import { useStyles } from '@/hooks/useStyles';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import type { Theme } from '@/theme';

/** Below this window height the introduction moves into the header, so the keypad stays visible. */
const MIN_INTRODUCTION_HEIGHT = 780;

export interface AdultCheckScreenProps {
  onBack: () => void;
  /** Replaces the introduction when a child has opened the check. */
  childHint?: ReactElement;
}

export function AdultCheckScreen({ onBack, childHint }: AdultCheckScreenProps): ReactElement {
  const { t, i18n } = useTranslation('adultCheck');
  const styles = useStyles(createStyles);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_INTRODUCTION_HEIGHT;
  const isTextLarge = useIsTextLarge();
  const isResultInline = isCompact && !isTextLarge;
  const isWide = useIsWide();
  const { createId } = useServices();
  const { adultGate } = useStores();
  const gate = useStore(adultGate);
  const lockSeconds = useClockValue((now) => getRemainingLockSeconds(gate, now));
  const [question, setQuestion] = useState(() => createAdultQuestion(createRandom(createId())));
  const [answer, setAnswer] = useState('');
  const toWords = i18n.language === 'de' ? toGermanWords : toEnglishWords;
  const isLocked = lockSeconds > 0;
  const hasInstruction = gate.failCount === 0 && !isLocked && !childHint;
  useVoiceOverAnnouncement(gate.failCount > 0 ? t('wrongAnswer') : undefined);
  useVoiceOverAnnouncement(isLocked ? t('locked') : undefined);

  function submitAnswer(): void {
    adultGate.submitAnswer(Number(answer) === question.result).catch(showSaveError);
    setQuestion(createAdultQuestion(createRandom(createId())));
    setAnswer('');
  }

  const submitButton = (
    <Button label={t('submit')} isDisabled={isLocked || answer === ''} onPress={submitAnswer} />
  );

  return (
    <Screen
      title={isCompact || childHint ? t('title') : undefined}
      onBack={onBack}
      contentStyle={styles.content}
      footer={!isWide && submitButton}
    >
      <View style={[styles.task, isCompact && styles.compactTask]}>
        {childHint}
        {!isCompact && !childHint && (
          <Message
            icon="lock-closed"
            title={t('title')}
            message={hasInstruction ? t('instruction') : undefined}
          />
        )}
        {isResultInline && hasInstruction && (
          <AppText variant="detail" color="textSecondary" align="center">
            {t('instruction')}
          </AppText>
        )}
        {isLocked ? (
          <Card style={styles.question}>
            <AppText role="alert" accessibilityLiveRegion="polite" variant="title" align="center">
              {t('locked')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('lockCountdown', { count: lockSeconds })}
            </AppText>
          </Card>
        ) : (
          <Card style={[styles.question, isCompact && styles.compactQuestion]}>
            {gate.failCount > 0 && (
              <AppText
                role="alert"
                accessibilityLiveRegion="polite"
                variant="detail"
                color="danger"
                align="center"
              >
                {t('wrongAnswer')}
              </AppText>
            )}
            <View style={[styles.equation, isResultInline && styles.inlineEquation]}>
              <View style={isResultInline && styles.fill}>
                <WholeWordText
                  variant={isCompact ? 'subtitle' : 'title'}
                  align="center"
                  testID="adult-question"
                >
                  {`${toWords(question.left)} ${question.operator} ${toWords(question.right)}`}
                </WholeWordText>
              </View>
              <NumberDisplay value={answer} label={t('result')} />
            </View>
          </Card>
        )}
      </View>
      <Keypad
        value={answer}
        onChange={setAnswer}
        maxLength={3}
        columnCount={isCompact ? 4 : 3}
        isDisabled={isLocked}
      />
      {isWide && <View style={styles.inlineSubmit}>{submitButton}</View>}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { justifyContent: 'center' },
    task: { gap: spacing.md },
    compactTask: { gap: spacing.sm },
    question: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, minHeight: 150 },
    compactQuestion: { gap: spacing.xs, minHeight: 0, paddingVertical: spacing.sm },
    equation: { alignSelf: 'stretch', gap: spacing.sm },
    inlineEquation: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    inlineSubmit: { marginTop: spacing.gap },
  });
