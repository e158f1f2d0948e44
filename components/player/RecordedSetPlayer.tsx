import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/common/Dialog';
import { Owl } from '@/components/owl/Owl';
import { findNewlyUnlockedOutfit } from '@/domain/outfits';
import { getTotalStars } from '@/domain/progress/progress';
import { getSetStars } from '@/domain/sets/exerciseSet';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useProgress } from '@/hooks/useProgress';
import { useSavedSet } from '@/hooks/useSavedSet';

import { SetPlayer, type SetPlayerProps } from './SetPlayer';
import type { LoadedTopic } from './TopicLoader';

type RecordedSetPlayerProps = LoadedTopic & Pick<SetPlayerProps, 'onClose' | 'onFinish'>;

/** Plays a set for the open child profile and saves each step before showing it. */
export function RecordedSetPlayer({
  initialSet,
  ...playerProps
}: RecordedSetPlayerProps): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const profile = useChildProfile();
  const totalStars = getTotalStars(useProgress(profile.id));
  const { set, saveStatus, saveSet, retrySave, cancelSave } = useSavedSet(initialSet);

  return (
    <>
      <SetPlayer
        {...playerProps}
        set={set}
        onChangeSet={saveSet}
        isBusy={saveStatus !== 'idle'}
        isReadAloud={profile.readAloud}
        unlockedOutfitId={findNewlyUnlockedOutfit(totalStars - getSetStars(set), totalStars)}
      />
      <Dialog
        isVisible={saveStatus === 'failed'}
        illustration={<Owl pose="thinking" size={112} />}
        title={t('saveFailed.title')}
        message={t('saveFailed.message')}
        action={{ label: t('retry'), icon: 'refresh', onPress: retrySave }}
        closeLabel={t('common:actions.back')}
        onClose={cancelSave}
      />
    </>
  );
}
