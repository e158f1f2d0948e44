import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useFamilyPracticeValue } from '@/hooks/useFamilyPracticeValue';

import { useDueTopicSelector } from './useDueTopicSelector';

export function ProgressRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('progress');
  const selectDueTopics = useDueTopicSelector();
  const count = useFamilyPracticeValue(
    (states) => states.flatMap(({ progress }) => selectDueTopics(progress)).length,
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
