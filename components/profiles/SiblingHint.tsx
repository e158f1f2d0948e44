import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Message } from '@/components/common/Message';
import { MAX_PROFILE_COUNT } from '@/domain/profile';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

/** Takes the grid cell of the next profile. */
export function SiblingHint(): ReactElement {
  const { t } = useTranslation('profiles');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.hint}>
      <Message
        icon="people-outline"
        title={t('siblings.title')}
        message={t('siblings.text', { max: MAX_PROFILE_COUNT })}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    hint: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.md,
      borderRadius: radii.lg,
      borderWidth: 1,
      borderColor: colors.border,
    },
  });
