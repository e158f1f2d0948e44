import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NextOutfitCard } from '@/components/child/NextOutfitCard';
import { OutfitTile } from '@/components/child/OutfitTile';
import { SceneScreen } from '@/components/child/SceneScreen';
import { WideColumn } from '@/components/child/WideColumn';
import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { showSaveError } from '@/components/common/showSaveError';
import { Owl } from '@/components/owl/Owl';
import { StarIcon } from '@/components/rewards/StarIcon';
import { NightScene } from '@/components/worlds/NightScene';
import { isOutfitUnlocked, OUTFIT_IDS } from '@/domain/outfits';
import { getTotalStars } from '@/domain/progress/progress';
import { useChildProfile } from '@/hooks/useChildProfile';
import { useColumnCount } from '@/hooks/useColumnCount';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useIsWide } from '@/hooks/useIsWide';
import { useOwlSpeech } from '@/hooks/useOwlSpeech';
import { useProgress } from '@/hooks/useProgress';
import { useSizeByWidth } from '@/hooks/useSizeByWidth';
import { useStores } from '@/hooks/useStores';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

export function StarsScreen(): ReactElement {
  const { t } = useTranslation(['child', 'rewards']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const isTextLarge = useIsTextLarge();
  const owlSize = useSizeByWidth({ narrow: 130, regular: 176, wide: 240 });
  const columnCount = useColumnCount(useIsWide() ? 140 : 95, [2, 3, 5, 7]);
  const { profiles } = useStores();
  const profile = useChildProfile();
  const stars = getTotalStars(useProgress(profile.id));
  useOwlSpeech(t('stars.spoken', { count: stars }));

  const scene = (
    <NightScene owl={<Owl pose="idle" size={owlSize} />} style={{ minHeight: owlSize + 70 }}>
      <WideColumn style={[styles.summary, isTextLarge && styles.summaryAboveOwl]}>
        <AppText role="heading" variant="title" color="onNightSky">
          {t('stars.title')}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={t('rewards:starCount', { count: stars })}
          style={styles.total}
        >
          <StarIcon size={40} />
          <AppText variant="numeralLarge" color="onNightSky">
            {stars}
          </AppText>
        </View>
      </WideColumn>
    </NightScene>
  );

  return (
    <SceneScreen scene={scene} skyColor={colors.nightSky}>
      {isFocused && <StatusBar style="light" />}
      <AppText role="heading" variant="title">
        {t('stars.wardrobe')}
      </AppText>
      <NextOutfitCard stars={stars} />
      <Grid role="radiogroup" aria-label={t('stars.wardrobe')} columnCount={columnCount}>
        {OUTFIT_IDS.map((outfitId) => (
          <OutfitTile
            key={outfitId}
            outfitId={outfitId}
            isUnlocked={isOutfitUnlocked(outfitId, stars)}
            isSelected={outfitId === profile.outfitId}
            onPress={() => profiles.updateProfile(profile.id, { outfitId }).catch(showSaveError)}
          />
        ))}
      </Grid>
    </SceneScreen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { paddingTop: spacing.lg },
    summaryAboveOwl: { paddingBottom: 160 },
    total: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  });
