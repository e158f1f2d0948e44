import type { ReactElement } from 'react';

import { RecordedSetPlayer } from '@/components/player/RecordedSetPlayer';
import { TopicLoader } from '@/components/player/TopicLoader';

import type { ChildScreenProps } from '../../navigation/routes';

export function PlayerScreen({ navigation, route }: ChildScreenProps<'Player'>): ReactElement {
  function closePlayer(): void {
    navigation.goBack();
  }

  function leaveSummary(): void {
    navigation.popTo('Tabs', { screen: 'Today' });
  }

  return (
    <TopicLoader {...route.params} onBack={closePlayer}>
      {(topic) => <RecordedSetPlayer {...topic} onClose={closePlayer} onFinish={leaveSummary} />}
    </TopicLoader>
  );
}
