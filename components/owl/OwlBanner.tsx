import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { OutfitId } from '@/domain/outfits';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { Owl } from './Owl';

interface OwlBannerProps {
  outfitId: OutfitId;
  title: string;
  message: string;
}

/** A tinted note for adults, with the owl beside it. */
export function OwlBanner({ outfitId, title, message }: OwlBannerProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.banner}>
      {!isTextLarge && <Owl pose="idle" outfitId={outfitId} size={72} isStatic />}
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
