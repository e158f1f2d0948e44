import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Schemas } from '@/api/types';
import { Owl } from '@/components/owl/Owl';
import type { OwlPose } from '@/components/owl/types';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import { useIsWide } from '@/hooks/useIsWide';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

const OWL_OUTFITS = { parent: 'scarf', teacher: 'graduate' } as const;

interface AccountSceneProps {
  accountRole: Schemas['Role'];
  owlPose: OwlPose;
  /** Needs a height of 400, or the sun overlaps the trees. */
  hasOpenSky?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The owl on the meadow, in the outfit for `accountRole`. */
export function AccountScene({
  accountRole,
  owlPose,
  hasOpenSky,
  style,
}: AccountSceneProps): ReactElement {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  return (
    <MeadowScene hasOpenSky={hasOpenSky} style={[styles.scene, style]}>
      <Owl pose={owlPose} size={isWide ? 240 : 128} outfitId={OWL_OUTFITS[accountRole]} />
    </MeadowScene>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    scene: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      overflow: 'hidden',
      paddingTop: spacing.gap,
      paddingBottom: spacing.lg,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
    },
  });
