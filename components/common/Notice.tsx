import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';
import { getAccent, type Theme, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
  info: { icon: 'information-circle', tone: 'primary' },
  success: { icon: 'checkmark-circle', tone: 'success' },
  offline: { icon: 'cloud-offline', tone: 'help' },
  error: { icon: 'alert-circle', tone: 'danger' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type NoticeVariant = keyof typeof VARIANTS;

interface NoticeProps {
  message: string;
  title?: string;
  /** "error" is red and therefore for adults' screens only. */
  variant?: NoticeVariant;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

export function Notice({ message, title, variant = 'info', action }: NoticeProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  const { icon, tone } = VARIANTS[variant];
  const { color, tint } = getAccent(useTheme(), tone);
  useVoiceOverAnnouncement(variant === 'error' || variant === 'offline' ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      {!isTextLarge && <Icon name={icon} color={color} />}
      <View style={styles.body}>
        <View accessible role={variant === 'error' ? 'alert' : 'status'} aria-live="polite">
          {title !== undefined && <AppText variant="bodyBold">{title}</AppText>}
          <AppText>{message}</AppText>
        </View>
        {action && <Button {...action} variant="outline" size="compact" style={styles.action} />}
      </View>
    </View>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'flex-start',
      gap: spacing.gap,
      padding: spacing.md,
      borderRadius: radii.lg,
    },
    body: { flex: 1, gap: spacing.sm },
    action: { alignSelf: 'flex-start' },
  });
