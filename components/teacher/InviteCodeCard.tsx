import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { renewInviteCode } from '@/api/classesApi';
import type { ClassOverview } from '@/api/types';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { showToast } from '@/components/common/Toast';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/hooks/useServices';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { RequestDialog } from './RequestDialog';

export function InviteCodeCard({ schoolClass }: { schoolClass: ClassOverview }): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const { sharing } = useServices();
  const [isRenewDialogVisible, setIsRenewDialogVisible] = useState(false);
  const { id, name, inviteCode, memberCount } = schoolClass;
  const buttonStyle = [styles.button, !isNarrow && styles.equalWidth];

  function showFailure(): void {
    showToast(t('common:states.error'), 'error');
  }

  function copyCode(): void {
    setStringAsync(inviteCode).then(() => showToast(t('code.copied')), showFailure);
  }

  function shareParentNote(): void {
    sharing.shareText(t('code.parentNote', { name, code: inviteCode })).catch(showFailure);
  }

  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <AppText color="onPrimary">{t('code.title')}</AppText>
        <Badge icon="people" label={t('childCount', { count: memberCount })} />
      </View>
      <View style={styles.row}>
        <AppText
          variant="display"
          color="onPrimary"
          // The spaces make a screen reader spell the code.
          accessibilityLabel={[...inviteCode].join(' ')}
          maxFontSizeMultiplier={1.1}
          testID="invite-code"
          style={[styles.code, isWide && styles.largeCode]}
        >
          {inviteCode}
        </AppText>
        <IconButton
          variant="ghost"
          icon="refresh"
          color={colors.onPrimary}
          label={t('code.renew')}
          onPress={() => setIsRenewDialogVisible(true)}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="outline"
          size="compact"
          icon="copy-outline"
          label={t('common:actions.copy')}
          onPress={copyCode}
          style={buttonStyle}
        />
        <Button
          variant="outline"
          size="compact"
          icon="share-outline"
          label={t('common:actions.share')}
          onPress={shareParentNote}
          style={buttonStyle}
        />
      </View>
      {isRenewDialogVisible && (
        <RequestDialog
          icon="refresh"
          title={t('code.renewTitle')}
          message={t('code.renewMessage')}
          actionLabel={t('code.renewAction')}
          request={(sendRequest) => renewInviteCode(sendRequest, id)}
          successMessage={t('code.renewed')}
          onClose={() => setIsRenewDialogVisible(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.primary,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: 6,
    },
    code: { letterSpacing: 7 },
    largeCode: { fontSize: 44, lineHeight: 56 },
    button: { flexGrow: 1, paddingHorizontal: spacing.sm },
    equalWidth: { flexBasis: 0 },
  });
