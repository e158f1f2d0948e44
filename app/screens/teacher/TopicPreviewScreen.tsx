import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';
import { PreviewPlayer } from '@/components/teacher/PreviewPlayer';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePreviewTopicQuery } from '@/hooks/usePreviewTopicQuery';

import type { TeacherScreenProps } from '../../navigation/routes';

export function TopicPreviewScreen({
  navigation,
  route,
}: TeacherScreenProps<'TopicPreview'>): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const isOnline = useIsOnline();
  const query = usePreviewTopicQuery(route.params.topicId);

  const unavailableScreen = (
    <Screen isWide title={t('preview.title')} onBack={navigation.goBack}>
      <OwlMessage
        pose="thinking"
        title={t('preview.unavailableTitle')}
        description={t('preview.unavailableMessage')}
        action={{
          label: t('common:actions.retry'),
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    </Screen>
  );

  if (query.data) {
    return (
      <PreviewPlayer
        // A retry creates a new set from the reloaded content.
        key={query.dataUpdatedAt}
        content={query.data}
        options={route.params}
        fallback={unavailableScreen}
        onClose={navigation.goBack}
      />
    );
  }
  if (query.isError && isOnline) return unavailableScreen;
  return (
    <Screen isWide title={t('preview.title')} onBack={navigation.goBack}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
