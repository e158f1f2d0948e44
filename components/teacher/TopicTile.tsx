import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/common/IconCircle';
import { SvgPicture } from '@/components/pictures/SvgPicture';
import { useAssignedTopic } from '@/hooks/useAssignmentLabels';
import { useCatalog } from '@/hooks/useCatalog';
import { useTheme } from '@/hooks/useTheme';

/** The topic's picture on its subject's tint. */
export function TopicTile({ topicId, size }: { topicId: string; size: number }): ReactElement {
  const { subjectColors } = useTheme();
  const { pictures } = useCatalog();
  const topic = useAssignedTopic(topicId);
  const picture = topic && pictures[topic.picture];
  if (!topic || !picture) return <IconCircle icon="book-outline" tone="neutral" size={size} />;

  const backgroundColor = subjectColors[topic.subject].tint;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <SvgPicture xml={picture} size={(size * 2) / 3} isDecorative />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
