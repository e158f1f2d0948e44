import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Owl } from '@/components/owl/Owl';
import { Confetti } from '@/components/rewards/Confetti';
import type { Topic } from '@/domain/content/pack';
import type { OutfitId } from '@/domain/outfits';
import { useAutoPlay } from '@/hooks/useAutoPlay';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { ContinueButton } from './ContinueButton';
import { PlayerPanes } from './PlayerPanes';
import { SummaryScene } from './SummaryScene';
import { SummaryStars } from './SummaryStars';

interface SetSummaryProps {
  topic: Topic;
  starCount: number;
  unlockedOutfitId: OutfitId | undefined;
  isLocked: boolean;
  onContinue: () => void;
}

export function SetSummary({
  topic,
  starCount,
  unlockedOutfitId,
  isLocked,
  onContinue,
}: SetSummaryProps): ReactElement {
  const { t } = useTranslation(['player', 'child']);
  const { scale } = useTheme();
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const outfitAlign = isTextLarge ? 'center' : 'left';
  const starsText = t('summary.stars', { count: starCount });
  const outfitText =
    unlockedOutfitId && t('summary.outfit', { name: t(`child:outfits.${unlockedOutfitId}`) });

  useAutoPlay([{ text: [t('summary.title'), starsText, outfitText].join(' ').trim() }]);

  return (
    <>
      <PlayerPanes
        testID="set-summary"
        subject={topic.subject}
        primary={<SummaryScene subject={topic.subject} />}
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
            <SummaryStars count={starCount} />
            {unlockedOutfitId && (
              <Card style={[styles.outfit, !isTextLarge && styles.row]}>
                <Owl isStatic pose="idle" size={72 * scale} outfitId={unlockedOutfitId} />
                <View style={styles.outfitText}>
                  <AppText variant="exerciseBold" align={outfitAlign}>
                    {outfitText}
                  </AppText>
                  <AppText variant="childDetail" color="helpLabel" align={outfitAlign}>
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

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    outfit: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.gap,
      backgroundColor: colors.helpSurface,
    },
    row: { flexDirection: 'row' },
    outfitText: { flexShrink: 1, maxWidth: '100%' },
  });
