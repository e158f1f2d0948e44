import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { Owl } from '@/components/owl/Owl';
import { SpeechBubble } from '@/components/owl/SpeechBubble';
import type { TopicAccess } from '@/domain/content/topicAccess';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';

export type AdultCheckReason = Exclude<TopicAccess, 'playable'>;

interface AdultCheckHintProps {
  reason: AdultCheckReason;
  onBack: () => void;
}

/** Keeps a child from taking the adult check for an exercise, and leads back. */
export function AdultCheckHint({ reason, onBack }: AdultCheckHintProps): ReactElement {
  const { t } = useTranslation('child');
  const { outfitId } = useChildProfile();
  const isNarrow = useIsNarrow();
  const text = t(`adultCheck.${reason}`);
  useOwlSpeech(text);

  return (
    <Touchable aria-label={text} onPress={() => onBack()} style={styles.hint}>
      <Owl pose="waving" outfitId={outfitId} size={isNarrow ? 56 : 112} isStatic />
      <SpeechBubble variant="help" style={isNarrow && styles.narrowBubble}>
        <AppText variant={isNarrow ? 'caption' : 'body'}>{text}</AppText>
      </SpeechBubble>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  narrowBubble: { paddingHorizontal: 10, paddingVertical: 4 },
});
