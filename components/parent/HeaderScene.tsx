import type { ReactElement } from 'react';

import { OwlScene, type OwlSceneProps } from './OwlScene';
import { useIsPortraitTablet } from './useIsPortraitTablet';

type HeaderSceneProps = Pick<OwlSceneProps, 'outfitId' | 'avatarId'>;

/** A picture above a short screen's content. Only a tablet in portrait shows it. */
export function HeaderScene(props: HeaderSceneProps): ReactElement | null {
  const isPortraitTablet = useIsPortraitTablet();
  if (!isPortraitTablet) return null;
  return <OwlScene {...props} height={360} owlSize={240} hasOpenSky />;
}
