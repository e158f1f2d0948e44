import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Owl } from '@/components/owl/Owl';
import { OUTFIT_THRESHOLDS, type OutfitId } from '@/domain/outfits';
import { useIsWide } from '@/hooks/useIsWide';

import { InlineStars } from './InlineStars';

interface OutfitTileProps {
  outfitId: OutfitId;
  isUnlocked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OutfitTile({
  outfitId,
  isUnlocked,
  isSelected,
  onPress,
}: OutfitTileProps): ReactElement {
  const { t } = useTranslation('child');
  const owlSize = useIsWide() ? 120 : 84;
  const name = t(`outfits.${outfitId}`);
  const threshold = OUTFIT_THRESHOLDS[outfitId];
  return (
    <Card
      role="radio"
      aria-label={isUnlocked ? name : t('stars.lockedOutfit', { name, threshold })}
      aria-checked={isSelected}
      isDisabled={!isUnlocked}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <Owl pose="idle" size={owlSize} outfitId={outfitId} isSilhouette={!isUnlocked} isStatic />
      {isUnlocked ? (
        <AppText variant="captionBold" align="center">
          {name}
        </AppText>
      ) : (
        <InlineStars count={threshold} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 2, paddingVertical: 8 },
});
