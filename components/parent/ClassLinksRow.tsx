import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useClassLinks } from '@/hooks/useClassLinks';
import { usePseudonymFormatter } from '@/hooks/usePseudonymFormatter';

export function ClassLinksRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('classLinks');
  const formatPseudonym = usePseudonymFormatter();
  const summaries = useClassLinks().map(({ profile, className }) =>
    t('linked', { name: formatPseudonym(profile.pseudonym), className }),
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
