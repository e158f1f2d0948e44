import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Message } from '@/components/common/Message';
import { Screen } from '@/components/common/Screen';
import type { OwlPose } from '@/components/owl/types';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { AccountScene } from './AccountScene';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface SignInLayoutProps {
  accountRole: Schemas['Role'];
  owlPose: OwlPose;
  title: string;
  message: string;
  onBack?: () => void;
  /** The form. */
  children: ReactNode;
}

/**
 * Places an introduction above the form, or beside it on a tablet in landscape. Phones hide the
 * introduction while the keyboard is open, so that the form fits above the keyboard.
 */
export function SignInLayout({
  accountRole,
  owlPose,
  title,
  message,
  onBack,
  children,
}: SignInLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { width, height } = useWindowDimensions();
  const isSideBySide = isWide && width > height;
  const tabletStyle = isSideBySide ? styles.row : styles.centeredStack;

  return (
    <Screen isWide={isSideBySide} onBack={onBack} contentStyle={isWide && tabletStyle}>
      {(isWide || !isKeyboardVisible) && (
        <View style={[styles.introduction, isSideBySide && styles.column]}>
          {!isNarrow && (
            <AccountScene
              accountRole={accountRole}
              owlPose={owlPose}
              hasOpenSky={isWide}
              style={isWide && styles.tallScene}
            />
          )}
          <Message title={title} message={message} />
        </View>
      )}
      <View style={[styles.form, !isWide && styles.fullHeight, isSideBySide && styles.column]}>
        {children}
      </View>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
    centeredStack: { justifyContent: 'center', gap: spacing.lg },
    column: { flex: 1 },
    introduction: { gap: spacing.sm },
    tallScene: { height: 400 },
    form: { gap: spacing.gap },
    fullHeight: { flexGrow: 1 },
  });
