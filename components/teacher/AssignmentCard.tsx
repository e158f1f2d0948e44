import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClassAssignment } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ProgressRing } from '@/components/common/ProgressRing';
import { WholeWordText } from '@/components/common/WholeWordText';
import { useAssignmentLabels } from '@/hooks/useAssignmentLabels';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { TopicTile } from './TopicTile';

interface AssignmentCardProps {
  assignment: ClassAssignment;
  memberCount: number;
  onPress: () => void;
}

export function AssignmentCard({
  assignment,
  memberCount,
  onPress,
}: AssignmentCardProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const { title, subtitle, due, completion } = useAssignmentLabels(assignment, memberCount);

  return (
    <Card
      aria-label={[title, subtitle, due, completion].join(', ')}
      onPress={onPress}
      style={[styles.card, !isStacked && styles.row]}
    >
      {assignment.completionPercent === null ? (
        <TopicTile topicId={assignment.topicId} size={60} />
      ) : (
        <ProgressRing
          progress={assignment.completionPercent / 100}
          label={completion}
          color={assignment.state === 'open' ? colors.primary : colors.textSecondary}
        />
      )}
      <View style={[styles.texts, !isStacked && styles.fill]}>
        <WholeWordText variant="subtitle">{title}</WholeWordText>
        <AppText variant="detail" color="textSecondary">
          {subtitle}
        </AppText>
        <View style={styles.dueLine}>
          {!isStacked && <Icon name="calendar-outline" size={15} color={colors.textSecondary} />}
          <AppText variant="caption" color="textSecondary" style={styles.fill}>
            {[due, completion].join(isNarrow ? '\n' : ' · ')}
          </AppText>
        </View>
      </View>
      {!isStacked && <Icon name="chevron-forward" size={20} color={colors.textSecondary} />}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, gap: 10, paddingLeft: spacing.gap, paddingRight: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center' },
    texts: { gap: 2 },
    fill: { flex: 1 },
    dueLine: { flexDirection: 'row', gap: spacing.xs },
  });
