import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { Notice, type NoticeVariant } from './Notice';

const SLIDE_DURATION_MS = 220;

const toastConfig: Record<NoticeVariant, ToastConfig[string]> = {
  info: (toast) => <ToastCard variant="info" {...toast} />,
  success: (toast) => <ToastCard variant="success" {...toast} />,
  offline: (toast) => <ToastCard variant="offline" {...toast} />,
  error: (toast) => <ToastCard variant="error" {...toast} />,
};

/** Shows a short confirmation. An open Dialog covers it, so a dialog shows a Notice instead. */
export function showToast(message: string, variant: NoticeVariant = 'success'): void {
  Toast.show({ type: variant, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Rendered once, after the screens. */
export function ToastHost(): ReactElement {
  const { isMotionEnabled, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      animationConfig={{ type: 'timing', duration: isMotionEnabled ? SLIDE_DURATION_MS : 0 }}
    />
  );
}

interface ToastCardProps {
  variant: NoticeVariant;
  isVisible: boolean;
  text1?: string;
}

function ToastCard({ variant, isVisible, text1: message }: ToastCardProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (message === undefined) {
    return null;
  }
  return (
    <View aria-hidden={!isVisible} style={styles.card}>
      <Notice variant={variant} message={message} />
    </View>
  );
}

const createStyles = ({ radii, shadows }: Theme) =>
  StyleSheet.create({
    card: {
      width: '90%',
      maxWidth: 420,
      borderRadius: radii.lg,
      // The toast covers the header, whose back button must stay usable.
      pointerEvents: 'none',
      ...shadows.raised,
    },
  });
