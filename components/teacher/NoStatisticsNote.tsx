import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ClassAssignment } from '@/api/types';
import { MIN_STATISTICS_RESULT_COUNT } from '@/domain/classes/schoolClass';

import { OwlBanner } from '@/components/owl/OwlBanner';

type Reason = 'unavailable' | 'noMembers' | 'needsResults' | 'needsClosing' | 'allCompleted';

interface NoStatisticsNoteProps {
  assignment: ClassAssignment;
  memberCount: number;
}

function getReason({ state, completedCount }: ClassAssignment, memberCount: number): Reason {
  if (state === 'closed') return 'unavailable';
  if (memberCount === 0) return 'noMembers';
  if (completedCount < MIN_STATISTICS_RESULT_COUNT) return 'needsResults';
  return completedCount === memberCount ? 'allCompleted' : 'needsClosing';
}

/** Explains why an assignment has no statistics. */
export function NoStatisticsNote({ assignment, memberCount }: NoStatisticsNoteProps): ReactElement {
  const { t } = useTranslation('teacher');
  const reason = getReason(assignment, memberCount);
  return (
    <OwlBanner
      pose={reason === 'allCompleted' ? 'happy' : 'thinking'}
      title={t(`statistics.notes.${reason}.title`, { min: MIN_STATISTICS_RESULT_COUNT })}
      message={t(`statistics.notes.${reason}.message`, { min: MIN_STATISTICS_RESULT_COUNT })}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1 },
});
