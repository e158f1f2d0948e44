import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';

import { CurvedEdge } from './CurvedEdge';
import { SceneBackground } from './SceneBackground';
import { Bush, FirTree, Flower, GrassTuft } from './scenery/plants';
import { Cloud } from './scenery/sky';
import { WaveBand } from './scenery/terrain';

interface MeadowSceneProps {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const LANDSCAPE_HEIGHT = 200;

function MeadowLandscape(): ReactElement {
  const palette = useIllustrationPalette('scenery');
  return (
    <>
      <Cloud x={76} y={4} scale={0.8} />
      <Cloud x={246} y={4} scale={0.6} />
      {[-260, -90, 480].map((x) => (
        <Cloud key={x} x={x} y={14} />
      ))}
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
export function MeadowScene({ style, children }: MeadowSceneProps): ReactElement {
  const palette = useIllustrationPalette('sky');
  return (
    <View style={style}>
      <SceneBackground colors={[palette.cyan100, palette.green50]}>
        <Svg
          width="100%"
          height={LANDSCAPE_HEIGHT}
          viewBox="0 0 390 200"
          preserveAspectRatio="xMidYMax meet"
        >
          <MeadowLandscape />
        </Svg>
      </SceneBackground>
      <CurvedEdge />
      {children}
    </View>
  );
}
