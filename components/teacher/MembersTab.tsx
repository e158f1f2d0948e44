import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeMembership } from '@/api/membershipsApi';
import type { ClassOverview } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { countCompletedAssignments, type NamedMember } from '@/domain/classes/schoolClass';
import { useTheme } from '@/hooks/useTheme';

import { EmptySection } from './EmptySection';
import { MemberList } from './MemberList';
import { RequestDialog } from './RequestDialog';

export function MembersTab({ schoolClass }: { schoolClass: ClassOverview }): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { colors } = useTheme();
  const [memberToRemove, setMemberToRemove] = useState<NamedMember | null>(null);
  const { assignments, members } = schoolClass;

  function describeCompletion({ membershipId }: NamedMember): string | undefined {
    if (assignments.length === 0) return undefined;
    const completed = countCompletedAssignments(assignments, membershipId);
    return t('members.completion', { completed, count: assignments.length });
  }

  if (members.length === 0) {
    return <EmptySection title={t('members.emptyTitle')} message={t('members.emptyMessage')} />;
  }
  return (
    <>
      <MemberList
        members={members}
        getDescription={describeCompletion}
        renderTrailing={(member) => (
          <IconButton
            variant="ghost"
            icon="person-remove-outline"
            color={colors.textSecondary}
            label={t('members.remove', { name: member.name })}
            onPress={() => setMemberToRemove(member)}
          />
        )}
      />
      <AppText variant="detail" color="textSecondary" align="center">
        {t('members.privacy')}
      </AppText>
      {memberToRemove && (
        <RequestDialog
          isDestructive
          icon="person-remove-outline"
          title={t('members.removeTitle', { name: memberToRemove.name })}
          message={t('members.removeMessage')}
          actionLabel={t('common:actions.remove')}
          request={(sendRequest) => removeMembership(sendRequest, memberToRemove.membershipId)}
          successMessage={t('members.removed', { name: memberToRemove.name })}
          onClose={() => setMemberToRemove(null)}
        />
      )}
    </>
  );
}
