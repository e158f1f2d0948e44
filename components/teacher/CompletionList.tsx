import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClassAssignment, Schemas } from '@/api/types';
import { Badge } from '@/components/common/Badge';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { useIsWide } from '@/hooks/useIsWide';

import { MemberList } from './MemberList';
import { Section } from './Section';

interface CompletionListProps {
  assignment: ClassAssignment;
  /** Must not be empty. */
  members: Schemas['ClassMember'][];
}

/** Shows which members have completed the assignment. */
export function CompletionList({ assignment, members }: CompletionListProps): ReactElement {
  const { t } = useTranslation('teacher');
  const isWide = useIsWide();
  const [filter, setFilter] = useState<'all' | 'incomplete'>('all');
  const completedIds = new Set(assignment.completedMembershipIds);
  const incompleteMembers = members.filter(({ membershipId }) => !completedIds.has(membershipId));
  const incompleteLabel = t(`assignment.incomplete.${assignment.state}`);
  const hasFilter = completedIds.size > 0 && incompleteMembers.length > 0;

  return (
    <Section title={t('assignment.members')}>
      {hasFilter && (
        <View style={isWide && styles.halfWidth}>
          <SegmentedControl
            label={t('assignment.members')}
            options={[
              { value: 'all', label: `${t('assignment.all')} (${members.length})` },
              { value: 'incomplete', label: `${incompleteLabel} (${incompleteMembers.length})` },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      <MemberList
        members={hasFilter && filter === 'incomplete' ? incompleteMembers : members}
        renderTrailing={({ membershipId }) =>
          completedIds.has(membershipId) ? (
            <Badge icon="checkmark" tone="success" label={t('assignment.completed')} />
          ) : (
            <Badge tone="neutral" label={incompleteLabel} />
          )
        }
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // At full width, the two options would look like headings of the list's two columns.
  halfWidth: { width: '49%' },
});
