import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { OutfitId } from '@/domain/outfits';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { Owl } from './Owl';
import type { OwlPose } from './types';

interface OwlBannerProps {
  title: string;
  message: string;
  pose?: OwlPose;
  outfitId?: OutfitId;
  style?: StyleProp<ViewStyle>;
}

/** A tinted note for adults, with the owl beside it. */
export function OwlBanner({
  title,
  message,
  pose = 'idle',
  outfitId,
  style,
}: OwlBannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.banner, style]}>
      {!isTextLarge && <Owl pose={pose} outfitId={outfitId} size={72} isStatic />}
      <View style={styles.texts}>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="detail">{message}</AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      padding: spacing.gap,
      borderRadius: radii.lg,
      backgroundColor: colors.primaryTint,
    },
    texts: { flex: 1 },
  });
