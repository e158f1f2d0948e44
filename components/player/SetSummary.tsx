import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Owl } from '@/components/owl/Owl';
import { Confetti } from '@/components/rewards/Confetti';
import { EarnedStars } from '@/components/rewards/EarnedStars';
import { WorldScene } from '@/components/worlds/WorldScene';
import type { Topic } from '@/domain/content/pack';
import type { OutfitId } from '@/domain/outfits';
import { useAutoPlay } from '@/hooks/useAutoPlay';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { ContinueButton } from './ContinueButton';
import { PlayerPanes } from './PlayerPanes';
import { usePlayerLayout } from './usePlayerLayout';

interface SetSummaryProps {
  topic: Topic;
  starCount: number;
  unlockedOutfitId: OutfitId | undefined;
  isLocked: boolean;
  onContinue: () => void;
}

const STAR_SIZE = 38;
const STARS_PER_ROW = 5;

export function SetSummary({
  topic,
  starCount,
  unlockedOutfitId,
  isLocked,
  onContinue,
}: SetSummaryProps): ReactElement {
  const { t } = useTranslation(['player', 'child']);
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { isSideBySide } = usePlayerLayout();
  const sceneHeight = useWindowDimensions().height * (isSideBySide ? 0.55 : 0.3);
  const starsText = t('summary.stars', { count: starCount });
  const outfitText =
    unlockedOutfitId && t('summary.outfit', { name: t(`child:outfits.${unlockedOutfitId}`) });

  useAutoPlay([{ text: [t('summary.title'), starsText, outfitText].join(' ').trim() }]);

  return (
    <>
      <PlayerPanes
        testID="set-summary"
        subject={topic.subject}
        primary={
          <WorldScene subject={topic.subject} style={[styles.scene, { height: sceneHeight }]}>
            <Owl pose="happy" size={sceneHeight * 0.65} />
          </WorldScene>
        }
        secondary={
          <>
            <View>
              <AppText role="heading" variant="display" align="center">
                {t('summary.title')}
              </AppText>
              <AppText variant="exercise" color="textSecondary" align="center">
                {topic.title}
              </AppText>
            </View>
            <Card style={styles.card}>
              {starCount > 0 && (
                <View style={{ maxWidth: STARS_PER_ROW * (STAR_SIZE + spacing.sm) }}>
                  <EarnedStars count={starCount} size={STAR_SIZE} />
                </View>
              )}
              <AppText variant="exerciseBold" align="center">
                {starsText}
              </AppText>
            </Card>
            {unlockedOutfitId && (
              <Card style={[styles.card, styles.outfit, !isTextLarge && styles.row]}>
                <Owl isStatic pose="idle" size={72} outfitId={unlockedOutfitId} />
                <View style={styles.outfitText}>
                  <AppText variant="exerciseBold">{outfitText}</AppText>
                  <AppText variant="childDetail" color="helpLabel">
                    {t('summary.outfitHint')}
                  </AppText>
                </View>
              </Card>
            )}
          </>
        }
        footer={<ContinueButton isDisabled={isLocked} onPress={onContinue} />}
      />
      <Confetti />
    </>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    scene: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.sm,
      borderRadius: radii.xl,
      overflow: 'hidden',
    },
    card: { alignItems: 'center', gap: spacing.sm, padding: spacing.gap },
    outfit: { backgroundColor: colors.helpSurface },
    row: { flexDirection: 'row' },
    outfitText: { flexShrink: 1, maxWidth: '100%' },
  });
