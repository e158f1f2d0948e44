import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { BadgeRow } from './BadgeRow';
import { ClassBanner } from './ClassBanner';

interface ClassCardProps {
  schoolClass: Schemas['SchoolClass'];
  onPress: () => void;
}

export function ClassCard({ schoolClass, onPress }: ClassCardProps): ReactElement {
  const { t } = useTranslation('teacher');
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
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
      <ClassBanner grade={grade} height={isWide ? 270 : 110} />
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

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 6 },
    body: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 10 },
  });
