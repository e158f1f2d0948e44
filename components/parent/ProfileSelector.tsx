import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Avatar } from '@/components/pictures/Avatar';
import { useProfiles } from '@/hooks/useProfiles';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';

interface ProfileSelectorProps {
  value: string;
  onChange: (profileId: string) => void;
}

export function ProfileSelector({ value, onChange }: ProfileSelectorProps): ReactElement {
  const { t } = useTranslation('profiles');
  const formatPseudonym = usePseudonymFormatter();
  const options = useProfiles().map(({ id, pseudonym, avatarId }) => ({
    value: id,
    label: formatPseudonym(pseudonym),
    leading: <Avatar avatarId={avatarId} size={28} />,
  }));
  return (
    <SegmentedControl label={t('title')} options={options} value={value} onChange={onChange} />
  );
}
