import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwlMessage } from '@/components/owl/OwlMessage';

export function NoProfileMessage({ onAdd }: { onAdd?: () => void }): ReactElement {
  const { t } = useTranslation('profiles');
  return (
    <OwlMessage
      pose="waving"
      title={t('empty.title')}
      description={t('empty.description')}
      action={onAdd && { icon: 'add', label: t('add'), onPress: onAdd }}
    />
  );
}
