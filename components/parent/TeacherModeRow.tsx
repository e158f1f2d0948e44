import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/common/ListRow';
import { useStores } from '@/hooks/useStores';

/** A shortcut for a parent who has signed in as a teacher on this device. */
export function TeacherModeRow({ onPress }: { onPress: () => void }): ReactElement | null {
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
