import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { StarShape, type Placement } from '@/components/pictures/shapes';
import { useIllustrationPalette } from '@/hooks/useIllustrationPalette';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';

import { CurvedEdge } from './CurvedEdge';
import { SceneBackground } from './SceneBackground';
import { FirTree } from './scenery/plants';
import { Moon } from './scenery/sky';
import { WaveBand } from './scenery/terrain';

interface NightSceneProps {
  /** An `Owl`, which is placed on the branch at the right edge. */
  owl?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const TILE_STARS: Placement[] = [
  { x: 20, y: 12, scale: 0.22 },
  { x: 80, y: 56, scale: 0.45 },
  { x: 98, y: 128, scale: 0.28 },
  { x: 170, y: 20, scale: 0.3 },
  { x: 214, y: 72, scale: 0.4 },
  { x: 300, y: 52, scale: 0.3 },
  { x: 350, y: 36, scale: 0.55 },
  { x: 374, y: 180, scale: 0.3 },
  { x: 34, y: 196, scale: 0.4 },
  { x: 100, y: 218, scale: 0.25 },
  { x: 152, y: 200, scale: 0.5 },
  { x: 246, y: 210, scale: 0.32 },
];
const TILE_OFFSETS = [0, 390, 780, 1170];
/** The top left corner, which holds the screen's title and total, has no stars. */
const TEXT_AREA = { width: 290, height: 190 };
const SKY_STARS = TILE_OFFSETS.flatMap((offset) =>
  TILE_STARS.map((star) => ({ ...star, x: star.x + offset })),
).filter(({ x, y }) => x > TEXT_AREA.width || y > TEXT_AREA.height);
const BRANCH_WIDTH = 280;
const BRANCH_HEIGHT = 70;

function SkyStars(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 320" preserveAspectRatio="xMinYMax meet">
        <G opacity={0.85}>
          {SKY_STARS.map((star) => (
            <StarShape key={star.x} {...star} color={colors.star} />
          ))}
        </G>
      </Svg>
    </View>
  );
}

function NightLandscape(): ReactElement {
  const isWide = useIsWide();
  const { colors } = useTheme();
  return (
    <>
      {isWide && <Moon x={170} y={116} scale={2.4} />}
      <G transform="translate(0 120)" opacity={0.45}>
        {[-300, -130, 28, 560].map((x) => (
          <G key={x}>
            <FirTree x={x} y={184} color={colors.nightSky} />
            <FirTree x={x + 36} y={180} scale={0.7} color={colors.nightSky} />
          </G>
        ))}
        <WaveBand color={colors.nightSky} y={170} amplitude={-10} halfWavelength={160} />
      </G>
    </>
  );
}

function Branch(): ReactElement {
  const palette = useIllustrationPalette('figure');
  return (
    <Svg width={BRANCH_WIDTH} height={BRANCH_HEIGHT} style={styles.branch}>
      <Path d="M280 20C200 12 120 18 40 28q-7 5 1 9c80-5 160-4 239 5z" fill={palette.brown700} />
      <Path
        d="M214 27q20 0 40 3M92 28l26-2"
        fill="none"
        stroke={palette.brown600}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M46 31Q32 6 4 16q14 24 42 15z" fill={palette.green400} />
      <Path d="M68 33Q46 32 42 52q22 1 26-19z" fill={palette.green500} />
    </Svg>
  );
}

/** The header background of the Stars screen. Text on it uses `colors.onNightSky`. */
export function NightScene({ owl, style, children }: NightSceneProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={style}>
      <SceneBackground colors={[colors.nightSky, colors.nightHorizon]}>
        <SkyStars />
        <Svg width="100%" height="100%" viewBox="0 0 390 320" preserveAspectRatio="xMidYMax meet">
          <NightLandscape />
        </Svg>
        <Branch />
      </SceneBackground>
      <CurvedEdge />
      <View style={styles.owl}>{owl}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  branch: { position: 'absolute', right: 0, bottom: 0 },
  owl: { position: 'absolute', right: 16, bottom: 42, pointerEvents: 'none' },
});
