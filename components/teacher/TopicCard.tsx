import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassAssignment } from '@/api/types';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import type { Topic } from '@/domain/content/pack';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { TopicTile } from './TopicTile';

const TILE_SIZE = 48;
const BADGE_PROPS = {
  open: { icon: 'clipboard', tone: 'help' },
  closed: { icon: 'checkmark', tone: 'success' },
} as const;

interface TopicCardProps {
  topic: Topic;
  /** Null when the class was never assigned the topic. */
  assignmentState: ClassAssignment['state'] | null;
  onPress: () => void;
}

export function TopicCard({ topic, assignmentState, onPress }: TopicCardProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const badge = assignmentState && {
    ...BADGE_PROPS[assignmentState],
    label: t(`newAssignment.topicStates.${assignmentState}`),
  };

  return (
    <Card
      aria-label={[topic.title, topic.competenceArea, badge?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <RowContent
        leading={<TopicTile topicId={topic.id} size={TILE_SIZE} />}
        title={topic.title}
        description={topic.competenceArea}
        trailing={<Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
      />
      {badge && <Badge {...badge} style={!isTextLarge && styles.indented} />}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs },
    indented: { marginLeft: TILE_SIZE + spacing.gap },
  });
