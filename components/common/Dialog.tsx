import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '@/hooks/useStyles';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Message, type MessageProps } from './Message';

export interface DialogProps extends MessageProps {
  isVisible: boolean;
  /** Called by the close button and Android's back action, unless `action` is loading. */
  onClose: () => void;
  /** The confirming button. */
  action?: ButtonProps;
  /** Defaults to "Cancel", or to "Close" when there is no `action`. */
  closeLabel?: string;
  children?: ReactNode;
}

/**
 * Replaces Modal's `animationType`. iOS drops a dismissal during that animation, which leaves an
 * invisible modal that blocks all touches.
 */
const FADE_IN_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 150,
};

export function Dialog({
  isVisible,
  onClose,
  action,
  closeLabel,
  children,
  ...messageProps
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { isMotionEnabled } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isBusy = action?.isLoading ?? false;

  function requestClose(): void {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={messageProps.title}
      visible={isVisible}
      onRequestClose={requestClose}
    >
      <Animated.View style={[styles.fill, isMotionEnabled && FADE_IN_ANIMATION]}>
        <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={{ marginTop: insets.top, marginBottom: insets.bottom }}
            contentContainerStyle={styles.scrollContent}
          >
            <View onAccessibilityEscape={requestClose} style={styles.dialog}>
              <Message
                tone={action?.variant === 'destructive' ? 'danger' : 'primary'}
                {...messageProps}
              />
              {children}
              <View style={styles.buttons}>
                {action && <Button {...action} />}
                <Button
                  variant={action ? 'ghost' : 'outline'}
                  label={closeLabel ?? t(action ? 'actions.cancel' : 'actions.close')}
                  isDisabled={isBusy}
                  onPress={onClose}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }: Theme) =>
  StyleSheet.create({
    fill: { flex: 1 },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    scrollContent: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.md,
    },
    dialog: {
      width: '100%',
      maxWidth: 420,
      gap: spacing.md,
      padding: spacing.lg,
      borderRadius: radii.xl,
      backgroundColor: colors.card,
      ...shadows.raised,
    },
    buttons: { gap: spacing.sm, marginTop: spacing.xs },
  });
