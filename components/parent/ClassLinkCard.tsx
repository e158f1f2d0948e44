import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { RowContent } from '@/components/common/RowContent';
import { showToast } from '@/components/common/Toast';
import { Avatar } from '@/components/pictures/Avatar';
import { ClassBanner } from '@/components/teacher/ClassBanner';
import { getTopicProgress } from '@/domain/progress/progress';
import type { ProfileClassLink } from '@/hooks/useClassLinks';
import { useProgress } from '@/hooks/useProgress';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStores } from '@/hooks/useStores';
import { unlinkClass } from '@/stores/account/classMembership';

import { AssignmentRow } from './AssignmentRow';

export function ClassLinkCard({ link }: { link: ProfileClassLink }): ReactElement {
  const { t } = useTranslation('classLinks');
  const stores = useStores();
  const formatPseudonym = usePseudonymFormatter();
  const bannerHeight = useSizeByWidth({ narrow: 90, regular: 110, wide: 280 });
  const progress = useProgress(link.profileId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const unlink = useMutation({
    mutationFn: () => unlinkClass(stores, link.membershipId),
    onSuccess: () => showToast(t('unlink.done')),
  });
  const name = formatPseudonym(link.profile.pseudonym, link.pseudonymNumber);
  const incompleteAssignments = link.assignments.filter(
    ({ id, topicId }) => !getTopicProgress(progress, topicId).completedAssignmentIds.includes(id),
  );

  return (
    <Card style={styles.card}>
      <ClassBanner grade={link.profile.grade} height={bannerHeight} />
      <RowContent
        leading={<Avatar avatarId={link.profile.avatarId} size={56} />}
        title={link.className}
        description={t('shownAs', { name })}
      />
      <Badge icon="school" label={t('assignmentCount', { count: incompleteAssignments.length })} />
      {link.assignments.map((assignment) => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          isCompleted={!incompleteAssignments.includes(assignment)}
        />
      ))}
      <Button
        variant="ghost"
        size="compact"
        icon="unlink-outline"
        label={t('unlink.action')}
        onPress={() => setIsDialogVisible(true)}
        style={styles.unlinkButton}
      />
      <Dialog
        isVisible={isDialogVisible}
        icon="unlink-outline"
        title={t('unlink.title')}
        message={t('unlink.message', { name, className: link.className })}
        onClose={() => setIsDialogVisible(false)}
        action={{
          variant: 'destructive',
          label: t('unlink.confirm'),
          isLoading: unlink.isPending,
          onPress: unlink.mutate,
        }}
      >
        <ErrorNotice error={unlink.error} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 12 },
  unlinkButton: { marginTop: 'auto' },
});
