import { type ReactElement, useEffect } from 'react';

import { RecordedSetPlayer } from '@/components/player/RecordedSetPlayer';
import { TopicLoader } from '@/components/player/TopicLoader';
import { useStores } from '@/hooks/useStores';

import type { ChildScreenProps } from '../../navigation/routes';

export function PlayerScreen({ navigation, route }: ChildScreenProps<'Player'>): ReactElement {
  const { ads } = useStores();

  useEffect(() => {
    void ads.preloadAd();
  }, [ads]);

  function closePlayer(): void {
    navigation.goBack();
  }

  function leaveSummary(): void {
    navigation.popTo('Tabs', { screen: 'Today' });
    void ads.showLoadedAd();
  }

  return (
    <TopicLoader {...route.params} onBack={closePlayer}>
      {(topic) => <RecordedSetPlayer {...topic} onClose={closePlayer} onFinish={leaveSummary} />}
    </TopicLoader>
  );
}
