import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClassOverview } from '@/api/types';
import { QueryView } from '@/components/common/QueryView';
import { OwlMessage } from '@/components/owl/OwlMessage';

interface ClassQueryViewProps {
  query: UseQueryResult<ClassOverview | null>;
  children: (schoolClass: ClassOverview) => ReactNode;
}

/** A QueryView that also handles a class deleted on another device. */
export function ClassQueryView({ query, children }: ClassQueryViewProps): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const deletedMessage = (
    <OwlMessage
      pose="thinking"
      title={t('classes.deletedTitle')}
      action={{
        label: t('classes.backToList'),
        onPress: () => navigation.dispatch(StackActions.popToTop()),
      }}
    />
  );
  return (
    <QueryView query={query}>
      {(schoolClass) => (schoolClass === null ? deletedMessage : children(schoolClass))}
    </QueryView>
  );
}
