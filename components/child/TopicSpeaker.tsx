import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/common/IconButton';
import type { Topic } from '@/domain/content/pack';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useServices } from '@/hooks/useServices';

interface TopicSpeakerProps extends Pick<IconButtonProps, 'variant' | 'style'> {
  topic: Topic;
}

/** Speaks the title with the device voice. Renders nothing unless the profile reads aloud. */
export function TopicSpeaker({ topic, ...buttonProps }: TopicSpeakerProps): ReactElement | null {
  const { t } = useTranslation('child');
  const { audio } = useServices();
  const { readAloud } = useChildProfile();
  if (!readAloud) return null;
  return (
    <IconButton
      icon="volume-high"
      label={t('speakTitle')}
      onPress={() => audio.speakText(topic.title, topic.subject === 'english' ? 'en' : 'de')}
      {...buttonProps}
    />
  );
}
