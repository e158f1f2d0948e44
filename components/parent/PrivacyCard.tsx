import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { Owl } from '@/components/owl/Owl';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

export function PrivacyCard({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('about');
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={`${t('privacy.title')}, ${t('privacy.summary')}`}
      onPress={onPress}
      style={styles.card}
    >
      {!isTextLarge && <Owl pose="idle" outfitId="glasses" size={72} isStatic />}
      <View style={styles.text}>
        <AppText variant="bodyBold">{t('privacy.title')}</AppText>
        <AppText variant="detail">{t('privacy.summary')}</AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.gap,
      padding: spacing.gap,
      borderRadius: radii.lg,
      backgroundColor: colors.primaryTint,
    },
    text: { flex: 1 },
  });
