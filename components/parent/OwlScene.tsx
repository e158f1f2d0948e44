import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Owl } from '@/components/owl/Owl';
import { Avatar } from '@/components/pictures/Avatar';
import { MeadowScene } from '@/components/worlds/MeadowScene';
import type { OutfitId } from '@/domain/outfits';
import type { AvatarId } from '@/domain/pseudonyms';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/theme';

const AVATAR_SIZE_RATIO = 0.7;

export interface OwlSceneProps {
  height: number;
  owlSize: number;
  outfitId?: OutfitId;
  /** A child's animal, drawn beside the owl. */
  avatarId?: AvatarId;
  hasOpenSky?: boolean;
}

/** The owl on the meadow, as a picture with rounded corners. */
export function OwlScene({
  height,
  owlSize,
  outfitId,
  avatarId,
  hasOpenSky,
}: OwlSceneProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <MeadowScene hasCurvedEdge={false} hasOpenSky={hasOpenSky} style={[styles.scene, { height }]}>
      <Owl pose="waving" outfitId={outfitId} size={owlSize} isStatic />
      {avatarId && <Avatar avatarId={avatarId} size={owlSize * AVATAR_SIZE_RATIO} />}
    </MeadowScene>
  );
}

const createStyles = ({ radii, spacing }: Theme) =>
  StyleSheet.create({
    scene: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingBottom: spacing.md,
      overflow: 'hidden',
      borderRadius: radii.md,
    },
  });
