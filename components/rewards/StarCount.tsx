import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { StarIcon } from './StarIcon';

export function StarCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation('rewards');
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={t('starCount', { count })} style={styles.pill}>
      <StarIcon size={22} />
      <AppText variant="exerciseBold">{count}</AppText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 40,
      paddingLeft: spacing.gap,
      paddingRight: spacing.md,
      borderRadius: radii.round,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
