import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Owl } from '@/components/owl/Owl';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { useErrorFormatter } from '@/hooks/useErrorFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Notice } from './Notice';
import { Spinner } from './Spinner';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline, error or data state. Stale data stays, under a notice. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation(['common', 'auth']);
  const formatError = useErrorFormatter();
  const isOnline = useIsOnline();
  const retryAction = {
    label: t('actions.retry'),
    isLoading: query.isFetching,
    onPress: () => void query.refetch(),
  };

  if (query.data !== undefined) {
    return (
      <>
        {!isOnline && (
          <Notice
            variant="offline"
            title={t('states.noConnection')}
            message={t('auth:query.stale')}
          />
        )}
        {isOnline && query.isError && (
          <Notice
            variant="offline"
            title={t('auth:query.stale')}
            message={formatError(query.error)}
            action={retryAction}
          />
        )}
        {children(query.data)}
      </>
    );
  }
  if (!isOnline && !query.isFetching) {
    return (
      <OwlMessage
        pose="sleeping"
        title={t('states.noConnection')}
        description={t('auth:query.offline')}
      />
    );
  }
  if (query.isError) {
    return (
      <OwlMessage
        pose="thinking"
        title={t('states.error')}
        description={formatError(query.error)}
        action={retryAction}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Owl pose="thinking" size={128} />
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
});
