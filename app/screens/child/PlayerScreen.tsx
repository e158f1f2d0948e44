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
    // The second tap of a double tap would also close the screen below.
    if (navigation.isFocused()) navigation.goBack();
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
