import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';
import { useIsWide } from '@/hooks/useIsWide';

import { CurvedEdge } from './CurvedEdge';
import { OpenSky } from './OpenSky';
import { SceneBackground } from './SceneBackground';
import { Bush, FirTree, Flower, GrassTuft } from './scenery/plants';
import { Cloud } from './scenery/sky';
import { WaveBand } from './scenery/terrain';

interface MeadowSceneProps {
  style?: StyleProp<ViewStyle>;
  /** Adds the sun, birds and higher clouds, for a scene with room above the hills. */
  hasOpenSky?: boolean;
  /** Blends the scene into the screen's background below it. */
  hasCurvedEdge?: boolean;
  children?: ReactNode;
}

const LANDSCAPE_HEIGHT = 200;
const TABLET_SCALE = 1.5;
const LOW_CLOUDS = [
  { x: -260, y: 14 },
  { x: -90, y: 14 },
  { x: 76, y: 8, scale: 0.8 },
  { x: 226, y: 8, scale: 0.6 },
  { x: 480, y: 34 },
];

export function useMeadowSkyColor(): string {
  return useIllustrationPalette('sky').cyan100;
}

function MeadowLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <WaveBand color={palette.green200} y={120} amplitude={-26} halfWavelength={162} />
      {[-310, -170, -60, 364, 470, 610, 720].map((x) => (
        <FirTree key={x} x={x} y={132} color={palette.green400} />
      ))}
      {[-200, 18, 332, 580].map((x) => (
        <FirTree key={x} x={x} y={138} scale={0.72} color={palette.green400} />
      ))}
      <Bush x={56} y={152} scale={0.9} color={palette.green400} />
      <WaveBand color={palette.green300} y={152} amplitude={14} halfWavelength={190} />
      <Flower x={16} y={184} scale={0.42} color={palette.yellow300} />
      <Flower x={344} y={182} scale={0.42} color={palette.pink300} />
      <Flower x={366} y={187} scale={0.34} color={palette.yellow300} />
      {[-240, -110, 72, 304, 520, 650].map((x) => (
        <GrassTuft key={x} x={x} y={177} color={palette.green400} />
      ))}
    </>
  );
}

/** A header background whose height follows `children`. The ground is 24 above its bottom edge. */
export function MeadowScene({
  style,
  hasOpenSky = false,
  hasCurvedEdge = true,
  children,
}: MeadowSceneProps): ReactElement {
  const palette = useIllustrationPalette('sky');
  const skyColor = useMeadowSkyColor();
  const scale = useIsWide() ? TABLET_SCALE : 1;
  return (
    <View style={style}>
      <SceneBackground colors={[skyColor, palette.green50]}>
        {hasOpenSky && <OpenSky scale={scale} />}
        <Svg
          width="100%"
          height={LANDSCAPE_HEIGHT * scale}
          viewBox="0 0 390 200"
          preserveAspectRatio="xMidYMax meet"
        >
          {!hasOpenSky && LOW_CLOUDS.map((cloud) => <Cloud key={cloud.x} {...cloud} />)}
          <MeadowLandscape />
        </Svg>
      </SceneBackground>
      {hasCurvedEdge && <CurvedEdge />}
      {children}
    </View>
  );
}
