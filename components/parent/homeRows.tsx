import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/common/ListRow';
import { formatLocalDate } from '@/domain/dates';
import { listDueTopicIds } from '@/domain/plan/candidates';
import { useClassLinks } from '@/hooks/useClassLinks';
import { useClockValue } from '@/hooks/useClockValue';
import { useFamilyPracticeValue } from '@/hooks/useFamilyPracticeValue';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useStores } from '@/hooks/useStores';
import { useSyncStatus } from '@/hooks/useSyncStatus';

interface HomeRowProps {
  onPress: () => void;
}

export function ProgressRow({ onPress }: HomeRowProps): ReactElement {
  const { t } = useTranslation('progress');
  const today = useClockValue(formatLocalDate);
  const count = useFamilyPracticeValue(
    (states) => states.flatMap(({ progress }) => listDueTopicIds({ progress, today })).length,
  );
  return (
    <ListRow
      icon="bar-chart-outline"
      title={t('title')}
      description={t('summary', { count })}
      onPress={onPress}
    />
  );
}

export function ClassLinksRow({ onPress }: HomeRowProps): ReactElement {
  const { t } = useTranslation('classLinks');
  const formatPseudonym = usePseudonymFormatter();
  const summaries = useClassLinks().map(
    ({ profile, className }) => `${formatPseudonym(profile.pseudonym)}: ${className}`,
  );
  return (
    <ListRow
      icon="school-outline"
      title={t('title')}
      description={summaries.join(' · ') || t('notLinked')}
      onPress={onPress}
    />
  );
}

export function AccountRow({ onPress }: HomeRowProps): ReactElement {
  const { t } = useTranslation('familyAccount');
  const sessionStatus = useFamilySessionStatus();
  const { status } = useSyncStatus();
  const description = t(`session.${sessionStatus}`, { syncStatus: t(`sync.${status}`) });
  return (
    <ListRow
      icon="person-circle-outline"
      title={t('title')}
      description={description}
      onPress={onPress}
    />
  );
}

/** A shortcut for a parent who has signed in as a teacher on this device. */
export function TeacherModeRow({ onPress }: HomeRowProps): ReactElement | null {
  const { t } = useTranslation(['teacher', 'familyAccount']);
  const status = useStore(useStores().teacherSession, (session) => session.status);
  if (status === 'signedOut') return null;
  return (
    <ListRow
      icon="easel-outline"
      title={t('classes.title')}
      description={t('familyAccount:teacherMode.title')}
      onPress={onPress}
    />
  );
}
