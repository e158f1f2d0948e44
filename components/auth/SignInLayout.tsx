import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Message } from '@/components/common/Message';
import { Screen } from '@/components/common/Screen';
import { Owl } from '@/components/owl/Owl';
import type { OwlPose } from '@/components/owl/types';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const OWL_OUTFITS = { parent: 'scarf', teacher: 'graduate' } as const;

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
 * Places an introduction beside the form on tablets, and above it on phones. Phones hide the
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

  return (
    <Screen isWide={isWide} onBack={onBack} contentStyle={isWide && styles.row}>
      {(isWide || !isKeyboardVisible) && (
        <View style={isWide && styles.column}>
          {!isNarrow && (
            <MeadowScene hasOpenSky={isWide} style={[styles.scene, isWide && styles.tallScene]}>
              <Owl pose={owlPose} size={isWide ? 240 : 128} outfitId={OWL_OUTFITS[accountRole]} />
            </MeadowScene>
          )}
          <Message title={title} message={message} />
        </View>
      )}
      <View style={[styles.form, isWide && styles.column]}>{children}</View>
    </Screen>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
    column: { flex: 1 },
    scene: {
      alignItems: 'center',
      overflow: 'hidden',
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
    },
    tallScene: { paddingTop: 110 },
    form: { flexGrow: 1, gap: spacing.gap },
  });
