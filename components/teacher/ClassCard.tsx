import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Grade, Subject } from '@/domain/subjects';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { BadgeRow } from './BadgeRow';

/** Each grade uses one world's landscape as its banner. */
const BANNER_SUBJECTS: Record<Grade, Subject> = {
  1: 'generalStudies',
  2: 'german',
  3: 'mathematics',
  4: 'english',
};

interface ClassCardProps {
  schoolClass: Schemas['SchoolClass'];
  onPress: () => void;
}

export function ClassCard({ schoolClass, onPress }: ClassCardProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { name, grade, memberCount, openAssignmentCount } = schoolClass;
  const gradeLabel = t('classes.grade', { grade });
  const memberLabel = t('childCount', { count: memberCount });
  const assignmentLabel = t('classes.openCount', { count: openAssignmentCount });

  return (
    <Card
      aria-label={[name, gradeLabel, memberLabel, assignmentLabel].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <WorldScene subject={BANNER_SUBJECTS[grade]} style={styles.banner} />
      <View style={styles.body}>
        <RowContent
          title={name}
          description={gradeLabel}
          trailing={<Icon name="chevron-forward" size={22} color={colors.textSecondary} />}
        />
        <BadgeRow>
          <Badge icon="people" label={memberLabel} />
          <Badge
            icon="clipboard"
            label={assignmentLabel}
            tone={openAssignmentCount > 0 ? 'help' : 'neutral'}
          />
        </BadgeRow>
      </View>
    </Card>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: 6 },
    banner: { height: 110, overflow: 'hidden', borderRadius: radii.md },
    body: { gap: spacing.sm, padding: 10 },
  });
