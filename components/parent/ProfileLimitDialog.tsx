import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { ErrorNotice } from '@/components/common/ErrorNotice';
import { Icon } from '@/components/common/Icon';
import { RowContent } from '@/components/common/RowContent';
import { Touchable } from '@/components/common/Touchable';
import { Avatar } from '@/components/pictures/Avatar';
import { type ChildProfile, MAX_PROFILE_COUNT } from '@/domain/profile';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';
import { useTheme } from '@/hooks/useTheme';

interface ProfileLimitDialogProps {
  /** Those of the device and of the account. */
  profiles: ChildProfile[];
  isPending: boolean;
  error: Error | null;
  onConfirm: (deletedProfiles: ChildProfile[]) => void;
  onCancel: () => void;
}

/** Asks which profiles to delete when a sign-in would exceed the limit. */
export function ProfileLimitDialog({
  profiles,
  isPending,
  error,
  onConfirm,
  onCancel,
}: ProfileLimitDialogProps): ReactElement {
  const { t } = useTranslation(['familyAccount', 'common']);
  const { colors } = useTheme();
  const formatPseudonym = usePseudonymFormatter();
  const [deletedProfiles, setDeletedProfiles] = useState<ChildProfile[]>([]);
  const excessCount = profiles.length - MAX_PROFILE_COUNT;

  return (
    <Dialog
      isVisible
      title={t('profileLimit.title')}
      message={t('profileLimit.message', { count: excessCount })}
      closeLabel={t('profileLimit.cancel')}
      onClose={onCancel}
      action={{
        variant: 'destructive',
        label: t('profileLimit.confirm'),
        isDisabled: deletedProfiles.length < excessCount,
        isLoading: isPending,
        onPress: () => onConfirm(deletedProfiles),
      }}
    >
      {profiles.map((profile) => {
        const isDeleted = deletedProfiles.includes(profile);
        const name = formatPseudonym(profile.pseudonym);
        const location = t(
          profile.familyId === null ? 'profileLimit.onDevice' : 'profileLimit.inAccount',
        );
        const description = `${t('common:grade', { grade: profile.grade })} · ${location}`;
        const otherProfiles = deletedProfiles.filter((other) => other !== profile);
        return (
          <Touchable
            key={profile.id}
            role="checkbox"
            aria-label={`${name}, ${description}`}
            aria-checked={isDeleted}
            onPress={() =>
              setDeletedProfiles(isDeleted ? otherProfiles : [...otherProfiles, profile])
            }
          >
            <RowContent
              leading={<Avatar avatarId={profile.avatarId} size={40} />}
              title={name}
              description={description}
              tone={isDeleted ? 'danger' : undefined}
              trailing={
                <Icon
                  name={isDeleted ? 'trash' : 'square-outline'}
                  color={isDeleted ? colors.danger : colors.textSecondary}
                />
              }
            />
          </Touchable>
        );
      })}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
