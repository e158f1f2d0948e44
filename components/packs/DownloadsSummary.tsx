import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowContent } from '@/components/common/RowContent';
import { Owl } from '@/components/owl/Owl';
import { useActivePacks } from '@/hooks/useActivePacks';
import { usePackLabels } from '@/hooks/usePackLabels';
import { useStyles } from '@/hooks/useStyles';
import { useTier } from '@/hooks/useTier';
import type { Theme } from '@/theme';

export function DownloadsSummary(): ReactElement {
  const { t } = useTranslation('downloads');
  const styles = useStyles(createStyles);
  const { formatSummary } = usePackLabels();
  const activePacks = useActivePacks();
  const tier = useTier();
  return (
    <View style={styles.card}>
      <RowContent
        leading={<Owl pose="idle" outfitId="headphones" size={72} isStatic />}
        title={formatSummary(activePacks)}
        description={t(`explanation.${tier}`)}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: { padding: spacing.gap, borderRadius: radii.lg, backgroundColor: colors.primaryTint },
  });
