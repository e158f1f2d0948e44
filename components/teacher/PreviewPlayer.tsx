import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { SetPlayer } from '@/components/player/SetPlayer';
import { createPreviewSet, type PreviewOptions } from '@/domain/sets/previewSet';
import { listPlayableExercises } from '@/domain/sets/selectExercises';
import { useServices } from '@/hooks/useServices';
import type { TopicContent } from '@/stores/contentStore';

interface PreviewPlayerProps {
  content: TopicContent;
  options: PreviewOptions;
  /** Rendered when `content` has too few playable exercises for a set. */
  fallback: ReactElement;
  onClose: () => void;
}

/** Keeps the set in component state, so nothing is recorded. */
export function PreviewPlayer({
  content,
  options,
  fallback,
  onClose,
}: PreviewPlayerProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { createId } = useServices();
  const [set, setSet] = useState(() => {
    const candidates = listPlayableExercises(
      content.exercises,
      options.difficulty,
      (audioFile) => content.getAudioSource(audioFile) !== null,
    );
    return createPreviewSet(createId(), candidates, options);
  });

  if (set === null) return fallback;
  return (
    <SetPlayer
      set={set}
      content={content}
      banner={<Badge icon="eye" tone="help" label={t('preview.banner')} style={styles.banner} />}
      onChangeSet={setSet}
      onClose={onClose}
      onFinish={onClose}
    />
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'center' },
});
