import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { SetPlayer } from '@/components/player/SetPlayer';
import { createPreviewSet, type PreviewOptions } from '@/domain/sets/previewSet';
import { listPlayableExercises } from '@/domain/sets/selectExercises';
import { usePreviewTopicQuery } from '@/hooks/usePreviewTopicQuery';
import { useServices } from '@/hooks/useServices';
import type { TopicContent } from '@/stores/contentStore';

import type { TeacherScreenProps } from '../../navigation/routes';

export function TopicPreviewScreen({
  navigation,
  route,
}: TeacherScreenProps<'TopicPreview'>): ReactElement {
  const { t } = useTranslation('teacher');
  const query = usePreviewTopicQuery(route.params.topicId);

  if (query.data) {
    return (
      <PreviewPlayer content={query.data} options={route.params} onClose={navigation.goBack} />
    );
  }
  return (
    <Screen title={t('preview.title')} onBack={navigation.goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface PreviewPlayerProps {
  content: TopicContent;
  options: PreviewOptions;
  onClose: () => void;
}

/** Keeps the set in component state, so nothing is recorded. */
function PreviewPlayer({ content, options, onClose }: PreviewPlayerProps): ReactElement {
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

  if (set === null) {
    return (
      <Screen title={t('preview.title')} onBack={onClose}>
        <OwlMessage
          pose="thinking"
          title={t('preview.noAudioTitle')}
          description={t('preview.noAudioMessage')}
        />
      </Screen>
    );
  }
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
